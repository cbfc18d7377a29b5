import { DateTime } from 'luxon';
import { WARNING_DAYS, type Dated } from '@/contract/expiry';
import type { ServerContext } from '../context';

const DAY_MS = 86_400_000;

function standingOf(daysLeft: number): Dated['standing'] {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= WARNING_DAYS ? 'soon' : 'valid';
}

/** Judges expiry dates against today's date at the school. */
export function expiryJudge(
  { clock, rosters }: ServerContext,
  schoolId: string
): (expiresOn: string) => Dated {
  const zone = rosters.of(schoolId).timeZone;
  const today = Date.parse(
    DateTime.fromMillis(clock.now(), { zone }).toISODate()!
  );
  return expiresOn => {
    const daysLeft = (Date.parse(expiresOn) - today) / DAY_MS;
    return { expiresOn, daysLeft, standing: standingOf(daysLeft) };
  };
}
