import type { Emergency, SosRequest } from '@/contract/emergency';
import { ERROR_STATUS } from '@/contract/errors';
import type { Member } from '@/contract/member';
import type { ServerParts } from '../parts';
import { describeFault } from '../health/describeFault';
import { Refusal, notFound } from '../http/refusal';
import { announceAlarms, announceChanges } from './announce';
import type { Draft } from './draft';
import { openDraft } from './openDraft';
import { createPushes } from './pushes';
import { createQueue } from './queue';
import { markSeen } from './rules/answers';
import { giveWay } from './rules/calls';
import { recordContact, recordPush, ringOwed } from './rules/reach';
import { createSosDraft } from './sos';
import { activeDrillIds, dueIds, idsNotReaching, idsOwingPushes } from './sql';
import { viewFor } from './view';

export const ESCALATION_TASK = 'escalation';

/** Emergencies as the rest of the server uses them: save first, then tell. */
export interface Rescues {
  raise(
    requester: Member,
    sos: SosRequest,
    options?: { drill: boolean }
  ): Promise<Emergency>;
  read(emergencyId: string, member: Member): Emergency;
  act(
    emergencyId: string,
    member: Member,
    rule: (draft: Draft) => void
  ): Promise<Emergency>;
  see(emergencyId: string, member: Member): Promise<void>;
  /** A device of this member's that can sound has made contact. */
  reached(schoolId: string, memberId: string, at: number): void;
  /** Unsent pushes stay owed, and go out after the next start. */
  stopPushing(): void;
  drain(): void;
}

function requireSchool({ rescue }: Draft, member: Member): void {
  if (rescue.emergency.schoolId !== member.schoolId) throw notFound();
}

export function createRescues(parts: ServerParts): Rescues {
  const { db, clock, live, log, scheduler } = parts;
  // Left over from before the start, or from a result that could not be saved.
  const owingPushes = new Set(idsOwingPushes(db));

  const queue = createQueue(parts, drafts => {
    drafts.forEach(draft => announceAlarms(live, draft));
    drafts.forEach(draft => announceChanges(live, draft));
    drafts.forEach(pushes.send);
  });
  const pushes = createPushes(parts, result =>
    queueBackgroundChange(result.emergencyId, draft =>
      recordPush(draft, result)
    )
  );

  function queueBackgroundChange(
    emergencyId: string,
    rule: (draft: Draft) => void
  ): void {
    queue.change(emergencyId, rule, 'batched').catch(error => {
      if (error instanceof Refusal || owingPushes.has(emergencyId)) return;
      log.error({ fault: describeFault(error) }, 'receipt not saved');
      owingPushes.add(emergencyId);
    });
  }

  scheduler.every(ESCALATION_TASK, 0, async () => {
    // Every change ends by following up what is due, so an empty one will do.
    await Promise.all([
      ...[...owingPushes].map(id =>
        queue.change(id, ringOwed).then(() => owingPushes.delete(id))
      ),
      ...dueIds(db, clock.now()).map(id => queue.change(id, () => {})),
    ]);
  });

  return {
    async raise(requester, sos, { drill } = { drill: false }) {
      const draft = await queue.create(() =>
        createSosDraft(parts, requester, sos, drill)
      );
      if (draft.isNew && !drill)
        activeDrillIds(db, requester.schoolId).forEach(id =>
          queueBackgroundChange(id, giveWay)
        );
      return viewFor(draft.rescue, draft.roster, requester);
    },
    read(emergencyId, member) {
      const draft = openDraft(parts, emergencyId);
      requireSchool(draft, member);
      return viewFor(draft.rescue, draft.roster, member);
    },
    async act(emergencyId, member, rule) {
      const { draft, refusal } = await queue.change(emergencyId, opened => {
        requireSchool(opened, member);
        rule(opened);
      });
      if (refusal && ERROR_STATUS[refusal.code] !== 409) throw refusal;
      const emergency = viewFor(draft.rescue, draft.roster, member);
      if (refusal)
        throw new Refusal(refusal.code, refusal.message, { emergency });
      return emergency;
    },
    async see(emergencyId, member) {
      const { refusal } = await queue.change(
        emergencyId,
        draft => {
          requireSchool(draft, member);
          markSeen(draft, member);
        },
        'batched'
      );
      if (refusal) throw refusal;
    },
    reached(schoolId, memberId, at) {
      for (const id of idsNotReaching(db, schoolId, memberId, at))
        queueBackgroundChange(id, draft => recordContact(draft, memberId));
    },
    stopPushing: pushes.stop,
    drain: queue.drain,
  };
}
