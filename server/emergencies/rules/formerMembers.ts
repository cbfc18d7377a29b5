import { isActive } from '@/contract/rescueRules';
import type { AlertState } from '@/contract/vocabulary';
import type { Draft } from '../draft';
import { hasOpenCallOut, mayCallReplacement } from './callOuts';
import { startRelief } from './calls';
import { recordWithdrawal } from './withdrawal';

/** Only an acceptance becomes `declined`: no answer is recorded for them. */
const STATE_AFTER_LEAVING: Record<AlertState, AlertState> = {
  notified: 'failed',
  seen: 'failed',
  failed: 'failed',
  accepted: 'declined',
  declined: 'declined',
};

function isFormerMember({ roster }: Draft, memberId: string): boolean {
  return !roster.byId.get(memberId)!.active;
}

function withdrawMember(draft: Draft, memberId: string): void {
  const { rescue } = draft;
  const alerts = rescue.alerts.filter(alert => alert.memberId === memberId);
  const wasComing =
    alerts.some(alert => alert.state === 'accepted') ||
    rescue.jobs.some(job => job.takenById === memberId && job.doneAt === null);

  for (const alert of alerts) {
    const state = STATE_AFTER_LEAVING[alert.state];
    if (state === alert.state) continue;
    draft.setAlertState(alert, state);
    // The summary's notices depend on alert states.
    draft.summaryChanged = true;
  }
  if (wasComing) recordWithdrawal(draft, memberId);
}

function relieveFormerHandler(draft: Draft): void {
  const { rescue } = draft;
  const { handlerId } = rescue.emergency;
  if (!handlerId || !isFormerMember(draft, handlerId)) return;
  if (hasOpenCallOut(rescue, 'relief')) return;
  if (!mayCallReplacement(rescue)) return;
  draft.mark('calledRelief');
  startRelief(draft, handlerId);
}

/**
 * Withdraws everyone who was removed, left the school or deleted their account,
 * so that no call-out or job waits for them. Idempotent.
 */
export function withdrawFormerMembers(draft: Draft): void {
  const { emergency, alerts, jobs } = draft.rescue;
  if (draft.isNew || !isActive(emergency)) return;
  const formerMemberIds = [
    ...alerts.map(alert => alert.memberId),
    ...jobs.flatMap(job => job.takenById ?? []),
  ].filter(memberId => isFormerMember(draft, memberId));
  new Set(formerMemberIds).forEach(memberId => withdrawMember(draft, memberId));
  relieveFormerHandler(draft);
}
