import type { Draft } from '../draft';
import type { Rescue } from '../record';
import { alertsOf, mayCallReplacement, startCallOut } from './callOuts';
import { releaseJobs } from './jobs';

/** The other kinds end in a handler or a job, which have their own rules. */
const REPEATABLE_CALL_OUTS = [
  { kind: 'sos', milestone: 'resent' },
  { kind: 'medicine', milestone: 'calledMedicine' },
  { kind: 'backup', milestone: 'calledBackup' },
] as const;

type RepeatableKind = (typeof REPEATABLE_CALL_OUTS)[number]['kind'];

function isHelpStillNeeded(rescue: Rescue, kind: RepeatableKind): boolean {
  const { emergency, steps, milestones } = rescue;
  if (!mayCallReplacement(rescue)) return false;
  switch (kind) {
    case 'sos':
      return (
        emergency.handlerId === emergency.requesterId &&
        !milestones.some(({ type }) => type === 'noHelpNeeded')
      );
    case 'medicine':
      return !steps.some(({ type }) => type === 'medicineGiven');
    case 'backup':
      return true;
  }
}

/** True when the latest call-out of `kind` has ended with no accepted alert left. */
function hasLostAllAnswers(rescue: Rescue, kind: RepeatableKind): boolean {
  const callOut = rescue.callOuts.findLast(each => each.kind === kind);
  if (!callOut || callOut.endedAt === null) return false;
  return alertsOf(rescue, callOut).every(({ state }) => state !== 'accepted');
}

/**
 * Reopens the jobs of `memberId`, and repeats each call-out that now has nobody
 * coming. The member's alerts must no longer be in the `accepted` state.
 */
export function recordWithdrawal(draft: Draft, memberId: string): void {
  const { rescue } = draft;
  releaseJobs(draft, memberId);
  draft.mark('withdrew', memberId);
  for (const { kind, milestone } of REPEATABLE_CALL_OUTS) {
    if (hasLostAllAnswers(rescue, kind) && isHelpStillNeeded(rescue, kind)) {
      draft.mark(milestone);
      startCallOut(draft, kind, memberId);
    }
  }
}
