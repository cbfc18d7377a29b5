import { isActive, isUnanswered, openAlerts } from '@/contract/rescueRules';
import type { Draft } from '../draft';
import type { AlertRow } from '../record';
import { alertsOf, openCallOuts } from './callOuts';
import { stateOf } from './permit';

function markReached(draft: Draft, alert: AlertRow): void {
  draft.keep(alert, { pushOwed: 0, reachedAt: alert.reachedAt ?? draft.now });
  if (alert.state === 'failed') draft.setAlertState(alert, 'notified');
}

export interface PushResult {
  emergencyId: string;
  callOutId: string;
  memberId: string;
  /** Whether it got to a device of theirs that can sound. */
  reached: boolean;
}

export function recordPush(
  draft: Draft,
  { callOutId, memberId, reached }: PushResult
): void {
  const { emergency, alerts } = draft.rescue;
  const alert = alerts.find(
    row => row.memberId === memberId && row.callOutId === callOutId
  );
  if (!alert || !isActive(emergency)) return;
  if (reached) return markReached(draft, alert);
  // With nothing owed, the device has made contact since this push left.
  if (!alert.pushOwed) return;
  draft.keep(alert, { pushOwed: 0 });
  if (alert.state === 'notified') draft.setAlertState(alert, 'failed');
}

/** A device that makes contact fetches the open alerts, and rings for them. */
export function recordContact(draft: Draft, memberId: string): void {
  for (const alert of openAlerts(stateOf(draft.rescue), memberId))
    markReached(draft, alert);
}

/** After a restart: rings whatever was saved, but may never have been sent. */
export function ringOwed(draft: Draft): void {
  for (const callOut of openCallOuts(draft.rescue)) {
    for (const alert of alertsOf(draft.rescue, callOut)) {
      if (alert.pushOwed && isUnanswered(alert)) draft.ring(alert);
    }
  }
}
