import type { Member } from '@/contract/member';
import type { School } from '@/contract/school';
import type { Db } from '../database/db';
import { iso } from '../database/instants';

type SchoolRow = Omit<School, 'createdAt'> & { createdAt: number };

/** A member's school, as that member may see it. */
export function schoolOf(db: Db, member: Member): School {
  const row = db.get<SchoolRow>(
    'SELECT id, name, inviteCode, timeZone, retentionMonths, createdAt FROM schools WHERE id = ?',
    member.schoolId
  )!;
  return {
    ...row,
    inviteCode: member.isAdmin ? row.inviteCode : null,
    createdAt: iso(row.createdAt),
  };
}
