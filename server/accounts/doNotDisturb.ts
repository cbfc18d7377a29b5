import { DateTime } from 'luxon';
import type { Member } from '@/contract/member';
import type { ServerContext } from '../context';
import { Refusal, invalid } from '../http/refusal';

const DENIED = `EXISTS (SELECT 1 FROM json_each(problems) WHERE value IN ('permission', 'channelMuted'))`;

/** `until` is the day at whose start, at the school, it ends by itself. */
export function switchOn(
  { db, clock, rosters }: ServerContext,
  member: Member,
  until?: string | null
): void {
  const { timeZone } = rosters.of(member.schoolId);
  const endsAt = until
    ? DateTime.fromISO(until, { zone: timeZone }).toMillis()
    : null;
  if (endsAt !== null && endsAt <= clock.now())
    throw invalid({ doNotDisturbUntil: 'date' });
  db.run(
    'UPDATE members SET doNotDisturb = 1, doNotDisturbUntil = ? WHERE id = ?',
    endsAt,
    member.id
  );
}

export function switchOff(
  { db }: ServerContext,
  member: Member,
  sessionId: string
): void {
  const locked =
    member.doNotDisturb &&
    member.roles.length > 0 &&
    db.get(
      `SELECT 1 FROM devices WHERE sessionId = ? AND ${DENIED}`,
      sessionId
    );
  if (locked) {
    throw new Refusal('conflict', 'Allow notifications on this device first.', {
      fields: { doNotDisturb: 'invalid' },
    });
  }
  db.run(
    'UPDATE members SET doNotDisturb = 0, doNotDisturbUntil = NULL WHERE id = ?',
    member.id
  );
}

/** It stays on for as long as every one of a person's devices is denied. */
export function endExpired({ db, clock, live }: ServerContext): void {
  const due = db.all<{ id: string; schoolId: string }>(
    `SELECT id, schoolId FROM members
     WHERE doNotDisturbUntil <= ?
       AND (SELECT min(${DENIED}) FROM devices WHERE memberId = members.id) IS NOT 1`,
    clock.now()
  );
  if (!due.length) return;
  db.transaction(() => {
    for (const { id } of due)
      db.run(
        'UPDATE members SET doNotDisturb = 0, doNotDisturbUntil = NULL WHERE id = ?',
        id
      );
  });
  for (const { id, schoolId } of due) {
    live.changed(schoolId, ['me'], [id]);
    live.changed(schoolId, ['members', 'readiness'], 'administrators');
  }
}
