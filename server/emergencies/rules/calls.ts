import { v7 as timeOrderedId } from 'uuid';
import type { SosRequest } from '@/contract/emergency';
import type { Member } from '@/contract/member';
import type { HelpKind, MilestoneType } from '@/contract/vocabulary';
import type { Roster } from '../../recipients/roster';
import { Draft } from '../draft';
import type { EmergencyRow } from '../record';
import { endCallOuts, startCallOut } from './callOuts';
import { createJobs, releaseJobs } from './jobs';
import { permit } from './permit';

interface Sos extends SosRequest {
  requester: Member;
  siteName: string;
  drill: boolean;
}

export function raiseSos(sos: Sos, roster: Roster, now: number): Draft {
  const emergency: EmergencyRow = {
    // Rows keyed by it are appended, which keeps the commit small.
    id: timeOrderedId(),
    schoolId: sos.requester.schoolId,
    siteId: sos.siteId,
    level: sos.level,
    status: 'open',
    drill: sos.drill ? 1 : 0,
    medicine: sos.level === 'medicine' ? 1 : 0,
    note: sos.note ?? '',
    requestId: sos.requestId ?? null,
    requesterId: sos.requester.id,
    handlerId: null,
    outcome: null,
    closeNote: '',
    version: 0,
    createdAt: now,
    acceptedAt: null,
    arrivedAt: null,
    escalatedAt: null,
    allClearAt: null,
    closedAt: null,
    arrivalDueAt: null,
    arrivalOverdue: 0,
    nextDueAt: null,
  };
  const draft = new Draft(
    {
      emergency,
      siteName: sos.siteName,
      handlers: [],
      callOuts: [],
      alerts: [],
      jobs: [],
      steps: [],
      milestones: [],
    },
    roster,
    now
  );
  startCallOut(draft, 'sos', sos.requester.id);
  if (sos.level === 'unconscious') createJobs(draft);
  return draft;
}

const CALL_MILESTONES: Record<HelpKind, MilestoneType> = {
  worse: 'gotWorse',
  medicine: 'calledMedicine',
  backup: 'calledBackup',
  relief: 'calledRelief',
};

/** Calls the team to replace `handlerId`, whose jobs reopen. */
export function startRelief(draft: Draft, handlerId: string): void {
  releaseJobs(draft, handlerId);
  draft.keep(draft.rescue.emergency, { arrivalDueAt: null });
  startCallOut(draft, 'relief', handlerId);
}

export function callForHelp(
  draft: Draft,
  member: Member,
  { kind }: { kind: HelpKind }
): void {
  permit(draft, member, `call.${kind}`);
  const { emergency } = draft.rescue;
  draft.mark(CALL_MILESTONES[kind], member.id);
  if (kind === 'worse') {
    draft.edit(emergency, { level: 'unconscious' });
    createJobs(draft);
  }
  if (kind === 'medicine') draft.edit(emergency, { medicine: 1 });
  if (kind === 'relief') startRelief(draft, member.id);
  else startCallOut(draft, kind, member.id);
}

export function needNoHelp(draft: Draft, member: Member): void {
  permit(draft, member, 'noHelpNeeded');
  endCallOuts(draft, ['sos'], member.id);
  draft.mark('noHelpNeeded', member.id);
}

/** Silences a drill, so that nobody takes a real alarm for part of it. */
export function giveWay(draft: Draft): void {
  const { emergency, milestones } = draft.rescue;
  if (emergency.closedAt !== null || milestones.at(-1)?.type === 'drillGaveWay')
    return;
  endCallOuts(draft);
  draft.keep(emergency, { arrivalDueAt: null });
  draft.mark('drillGaveWay');
}
