import { DateTime } from 'luxon';
import type { Member } from '@/contract/member';
import { NOTIFICATION_PROBLEMS } from '@/contract/vocabulary';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { Refusal, invalid } from '../http/refusal';
import { announceProfileChange } from '../schools/announce';

/** An SQL condition on a row of `devices`. */
const NOTIFICATIONS_DENIED = `EXISTS (SELECT 1 FROM json_each(problems)
  WHERE value IN (${NOTIFICATION_PROBLEMS.map(problem => `'${problem}'`).join()}))`;

function clearDoNotDisturb(db: Db, memberId: string): void {
  db.run(
    'UPDATE members SET doNotDisturb = 0, doNotDisturbUntil = NULL WHERE id = ?',
    memberId
  );
}

/** It expires at the start of `endDate`, in the school's time zone. */
export function enableDoNotDisturb(
  { db, clock, rosters }: ServerContext,
  member: Member,
  endDate?: string | null
): void {
  const { timeZone } = rosters.of(member.schoolId);
  const endsAt = endDate
    ? DateTime.fromISO(endDate, { zone: timeZone }).toMillis()
    : null;
  if (endsAt !== null && endsAt <= clock.now())
    throw invalid({ doNotDisturbUntil: 'date' });
  db.run(
    'UPDATE members SET doNotDisturb = 1, doNotDisturbUntil = ? WHERE id = ?',
    endsAt,
    member.id
  );
}

export function disableDoNotDisturb(
  { db }: ServerContext,
  member: Member,
  sessionId: string
): void {
  const isBlocked =
    member.doNotDisturb &&
    member.roles.length > 0 &&
    db.get(
      `SELECT 1 FROM devices WHERE sessionId = ? AND ${NOTIFICATIONS_DENIED}`,
      sessionId
    );
  if (isBlocked) {
    throw new Refusal('conflict', 'Allow notifications on this device first.', {
      fields: { doNotDisturb: 'invalid' },
    });
  }
  clearDoNotDisturb(db, member.id);
}

/** Skips a member for as long as all their devices deny notifications. */
export function clearExpiredDoNotDisturb(ctx: ServerContext): void {
  const { db, clock } = ctx;
  const members = db.all<{ id: string; schoolId: string }>(
    `SELECT id, schoolId FROM members
     WHERE doNotDisturbUntil <= ?
       AND (SELECT min(${NOTIFICATIONS_DENIED}) FROM devices WHERE memberId = members.id) IS NOT 1`,
    clock.now()
  );
  if (!members.length) return;
  db.transaction(() => members.forEach(({ id }) => clearDoNotDisturb(db, id)));
  members.forEach(member => announceProfileChange(ctx, member));
}
