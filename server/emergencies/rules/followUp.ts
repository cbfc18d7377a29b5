import type { Draft } from '../draft';
import type { Rescue } from '../record';
import { chaseCallOut, openCallOuts } from './callOuts';
import { withdrawFormerMembers } from './formerMembers';
import { chaseJob, jobsToChase } from './jobs';

function nextDueAt(rescue: Rescue): number | null {
  const times = [
    rescue.emergency.arrivalDueAt,
    ...openCallOuts(rescue).flatMap(callOut => [
      callOut.resendDueAt,
      callOut.escalationDueAt,
    ]),
    ...jobsToChase(rescue).flatMap(job => [
      job.reminderDueAt,
      job.escalatedAt === null ? job.escalationDueAt : null,
    ]),
  ].filter(time => time !== null);
  return times.length ? Math.min(...times) : null;
}

/**
 * Ends every change, so that whatever time or the change itself calls for
 * (a resend, an escalation, a reminder) is saved together with it.
 */
export function followUp(draft: Draft): void {
  const { rescue } = draft;
  const { emergency } = rescue;
  withdrawFormerMembers(draft);
  openCallOuts(rescue).forEach(callOut => chaseCallOut(draft, callOut));
  jobsToChase(rescue).forEach(job => chaseJob(draft, job));

  if (emergency.handlerId && draft.isDue(emergency.arrivalDueAt)) {
    draft.edit(emergency, { arrivalDueAt: null, arrivalOverdue: 1 });
    draft.mark('noArrival');
    draft.nudge('noArrival', [emergency.handlerId]);
  }

  const dueAt = nextDueAt(rescue);
  if (dueAt !== emergency.nextDueAt)
    draft.keep(emergency, { nextDueAt: dueAt });
  if (
    draft.summaryChanged ||
    draft.changedAlerts.size ||
    draft.newSteps.length
  ) {
    draft.keep(emergency, { version: draft.version });
  }
}
