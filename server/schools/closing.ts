import type { Member } from '@/contract/member';
import type { Db } from '../database/db';
import { activeIds } from '../emergencies/sql';
import { Refusal } from '../http/refusal';
import { replaceInviteCode } from './inviteCode';
import { eraseMemberData } from './leaving';

function requireUnusedSchool(db: Db, { id, schoolId }: Member): void {
  const otherMember = db.get(
    `SELECT 1 FROM members
     WHERE schoolId = ? AND id <> ? AND status IN ('active', 'invited')`,
    schoolId,
    id
  );
  if (otherMember) {
    throw new Refusal(
      'schoolHasStaff',
      'The school has other active or invited members.'
    );
  }
  if (activeIds(db, schoolId).length > 0) {
    throw new Refusal(
      'schoolInEmergency',
      'The school has an active emergency.'
    );
  }
}

/**
 * Closes a school whose only member is `administrator`, who can then join
 * another. Its emergencies stay stored, and retention still erases their text.
 */
export function closeSchool(db: Db, administrator: Member): void {
  const { schoolId } = administrator;
  db.transaction(() => {
    requireUnusedSchool(db, administrator);
    const members = db.all<{ id: string }>(
      `UPDATE members SET status = 'left', invitedEmail = NULL, barKey = NULL
       WHERE schoolId = ? AND status <> 'left' RETURNING id`,
      schoolId
    );
    members.forEach(({ id }) => eraseMemberData(db, id));
    // No member is left to read the new code, so nobody can join again.
    replaceInviteCode(db, schoolId);
  });
}
