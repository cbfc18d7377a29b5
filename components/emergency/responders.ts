import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Alert, Emergency } from '@/contract/emergency';
import type { AlertState } from '@/contract/vocabulary';

export const STATE_ORDER: AlertState[] = [
  'accepted',
  'seen',
  'notified',
  'failed',
  'declined',
];

export const STATE_LOOKS: Record<AlertState, { icon: IconName; tone: Tone }> = {
  accepted: { icon: 'check-circle', tone: 'success' },
  seen: { icon: 'eye', tone: 'primary' },
  notified: { icon: 'bell-ring', tone: 'neutral' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  declined: { icon: 'close-circle', tone: 'warning' },
};

const byName = new Intl.Collator().compare;

/** One alert for each person: a yes that still stands, or else their latest. */
export function respondersOf({
  alerts,
  callOuts,
  handlerId,
}: Emergency): Alert[] {
  const people = new Map<string, Alert>();
  for (const { id } of callOuts) {
    for (const alert of alerts) {
      if (
        alert.callOutId === id &&
        people.get(alert.memberId)?.state !== 'accepted'
      )
        people.set(alert.memberId, alert);
    }
  }
  const rank = ({ memberId, state }: Alert): number =>
    memberId === handlerId ? -1 : STATE_ORDER.indexOf(state);
  return [...people.values()].sort(
    (a, b) => rank(a) - rank(b) || byName(a.memberName, b.memberName)
  );
}
