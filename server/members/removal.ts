import type { Member, StaffMember } from '@/contract/member';
import { activeMember, digest } from '../accounts/sessions';
import { endAllSessions } from '../accounts/signOut';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { scheduleFollowUp } from '../emergencies/sql';
import { requireAnotherAdministrator } from './lastAdministrator';
import { findStaffMember } from './staff';

function barKey(schoolId: string, email: string | null): string | null {
  return email && digest(schoolId + email);
}

/** Knows removed people by their address, even after they delete their account. */
export function removedPeople(
  db: Db,
  schoolId: string
): (email: string) => StaffMember | undefined {
  const ids = new Map(
    db
      .all<{ id: string; barKey: string | null }>(
        'SELECT id, barKey FROM members WHERE schoolId = ? AND barKey IS NOT NULL',
        schoolId
      )
      .map(row => [row.barKey, row.id])
  );
  return email => {
    const id = ids.size && ids.get(barKey(schoolId, email));
    return id ? findStaffMember(db, schoolId, id) : undefined;
  };
}

export function removeMember(
  ctx: ServerContext,
  actor: Member,
  person: StaffMember
): void {
  if (person.status === 'removed') return;
  const { db } = ctx;
  db.transaction(() => {
    requireAnotherAdministrator(db, person);
    db.run(
      `UPDATE members SET status = 'removed', isAdmin = 0, barKey = ? WHERE id = ?`,
      barKey(person.schoolId, person.email),
      person.id
    );
    scheduleFollowUp(db, person.schoolId, ctx.clock.now());
    recordChange(ctx, actor, 'memberRemoved', { subject: person.displayName });
    if (person.userId) endAllSessions(ctx, person.userId);
  });
}

function statusOnReturn(
  db: Db,
  { email, userId }: StaffMember
): StaffMember['status'] {
  if (!email) return 'left';
  // Someone who has joined another school in the meantime is only invited.
  return userId && !activeMember(db, userId) ? 'active' : 'invited';
}

export function restoreMember(
  ctx: ServerContext,
  actor: Member,
  person: StaffMember
): StaffMember {
  if (person.status !== 'removed') return person;
  const { db } = ctx;
  const status = statusOnReturn(db, person);
  const active = status === 'active';
  const userId = active ? person.userId : null;
  db.transaction(() => {
    db.run(
      'UPDATE members SET status = ?, userId = ?, invitedEmail = ?, isNew = 0, barKey = NULL WHERE id = ?',
      status,
      userId,
      active ? null : person.email,
      person.id
    );
    recordChange(ctx, actor, 'memberRestored', { subject: person.displayName });
  });
  return { ...person, status, active, userId, isNew: false };
}
