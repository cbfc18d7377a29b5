import type { Member } from '@/contract/member';
import { endAllSessions } from '../accounts/signOut';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { scheduleFollowUp } from '../emergencies/sql';
import { requireAnotherAdministrator } from '../members/lastAdministrator';

const MEMBER_DATA_TABLES = [
  'shiftAssignments',
  'coordinators',
  'trainings',
  'devices',
];

/** The member's row and name stay, because past reports refer to them. */
export function eraseMemberData(db: Db, memberId: string): void {
  db.run(
    `UPDATE members SET isAdmin = 0, roles = '[]', doNotDisturb = 0,
       doNotDisturbUntil = NULL WHERE id = ?`,
    memberId
  );
  for (const table of MEMBER_DATA_TABLES) {
    db.run(`DELETE FROM ${table} WHERE memberId = ?`, memberId);
  }
}

export function leaveSchool(ctx: ServerContext, member: Member): void {
  const { db } = ctx;
  db.transaction(() => {
    requireAnotherAdministrator(db, member);
    db.run(`UPDATE members SET status = 'left' WHERE id = ?`, member.id);
    eraseMemberData(db, member.id);
    scheduleFollowUp(db, member.schoolId, ctx.clock.now());
    recordChange(ctx, member, 'memberLeft', { subject: member.displayName });
  });
}

export function deleteAccount(
  ctx: ServerContext,
  userId: string,
  member: Member | null
): void {
  const { db } = ctx;
  db.transaction(() => {
    if (member) leaveSchool(ctx, member);
    // A school that removed this user has kept their data for a restore.
    const removedMembers = db.all<{ id: string }>(
      `SELECT id FROM members WHERE userId = ? AND status = 'removed'`,
      userId
    );
    removedMembers.forEach(({ id }) => eraseMemberData(db, id));
    endAllSessions(ctx, userId);
    db.run('DELETE FROM users WHERE id = ?', userId);
  });
}
