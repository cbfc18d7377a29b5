import type { Member } from '@/contract/member';
import { endAllSessions } from '../accounts/signOut';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { scheduleFollowUp } from '../emergencies/sql';
import { requireAnotherAdministrator } from '../members/lastAdministrator';

/** The name stays, for the reports that it is in. */
export function leaveSchool(ctx: ServerContext, member: Member): void {
  const { db } = ctx;
  db.transaction(() => {
    requireAnotherAdministrator(db, member);
    db.run(
      `UPDATE members SET status = 'left', isAdmin = 0, roles = '[]',
         doNotDisturb = 0, doNotDisturbUntil = NULL WHERE id = ?`,
      member.id
    );
    for (const table of ['shiftAssignments', 'coordinators', 'devices']) {
      db.run(`DELETE FROM ${table} WHERE memberId = ?`, member.id);
    }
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
    endAllSessions(ctx, userId);
    db.run('DELETE FROM users WHERE id = ?', userId);
  });
}
