import { randomUUID } from 'node:crypto';
import type { CloseRequest, StepRequest } from '@/contract/emergency';
import type { Member } from '@/contract/member';
import type { Draft } from '../draft';
import { endCallOuts } from './callOuts';
import { finishAedJob } from './jobs';
import { permit } from './permit';

export function addStep(
  draft: Draft,
  member: Member,
  { type, text, pupilInitials, requestId }: StepRequest
): void {
  const { emergency, steps } = draft.rescue;
  if (
    steps.some(
      step => step.requestId === requestId && step.authorId === member.id
    )
  )
    return;
  permit(
    draft,
    member,
    type === 'called112' && !emergency.drill ? 'record112' : 'addStep'
  );

  draft.newSteps.push(
    draft.add(steps, {
      position: steps.length,
      id: randomUUID(),
      requestId: requestId ?? null,
      authorId: member.id,
      type,
      text: text ?? '',
      pupilInitials: pupilInitials || null,
      createdAt: draft.now,
    })
  );
  if (member.id === emergency.handlerId) {
    draft.keep(emergency, { arrivalDueAt: null });
    if (emergency.arrivalOverdue) draft.edit(emergency, { arrivalOverdue: 0 });
  }
  if (type === 'arrived')
    draft.keep(emergency, { arrivedAt: emergency.arrivedAt ?? draft.now });
  if (type === 'medicineGiven') draft.edit(emergency, { medicine: 1 });
  if (type === 'aedUsed') finishAedJob(draft, member.id);
}

export function recordAedArrival(draft: Draft, member: Member): void {
  permit(draft, member, 'aedArrived');
  finishAedJob(draft, member.id);
  draft.mark('aedArrived', member.id);
}

export function correctNote(
  draft: Draft,
  member: Member,
  { note }: { note: string }
): void {
  permit(draft, member, 'correctNote');
  if (note === draft.rescue.emergency.note) return;
  draft.edit(draft.rescue.emergency, { note });
  draft.mark('noteCorrected', member.id);
}

export function giveAllClear(draft: Draft, member: Member): void {
  permit(draft, member, 'allClear');
  const { emergency, alerts, handlers } = draft.rescue;
  draft.edit(emergency, {
    allClearAt: draft.now,
    arrivalDueAt: null,
    arrivalOverdue: 0,
  });
  draft.mark('allClear', member.id);
  const involved = [
    emergency.requesterId,
    ...[...alerts, ...handlers].map(row => row.memberId),
  ];
  draft.nudge(
    'allClear',
    involved.filter(id => id !== member.id)
  );
}

function finish(
  draft: Draft,
  member: Member,
  status: 'closed' | 'cancelled'
): void {
  draft.edit(draft.rescue.emergency, {
    status,
    closedAt: draft.now,
    arrivalDueAt: null,
    arrivalOverdue: 0,
  });
  endCallOuts(draft);
  draft.mark(status, member.id);
}

export function cancel(draft: Draft, member: Member): void {
  permit(draft, member, 'cancel');
  finish(draft, member, 'cancelled');
}

export function close(
  draft: Draft,
  member: Member,
  { outcome, note }: CloseRequest
): void {
  permit(draft, member, 'close');
  draft.edit(draft.rescue.emergency, { outcome, closeNote: note ?? '' });
  finish(draft, member, 'closed');
}
