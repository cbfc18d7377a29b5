import type { StaffMember } from '@/contract/member';
import type { Db } from '../database/db';
import { invalid, notFound } from '../http/refusal';
import { MEMBER_COLUMNS, toMember, type MemberRow } from './rows';

interface StaffRow extends MemberRow {
  email: string | null;
  shiftIds: string;
  coordinatorAt: string;
}

function select(db: Db, where: string, ...params: unknown[]): StaffMember[] {
  return db
    .all<StaffRow>(
      `SELECT ${MEMBER_COLUMNS}, coalesce(users.email, invitedEmail) AS email,
         (SELECT json_group_array(shiftId) FROM shiftAssignments WHERE memberId = members.id) AS shiftIds,
         (SELECT json_group_array(siteId) FROM coordinators WHERE memberId = members.id) AS coordinatorAt
       FROM members LEFT JOIN users ON users.id = userId
       WHERE status <> 'left' AND ${where}`,
      ...params
    )
    .map(row =>
      Object.assign(toMember(row), {
        status: row.status,
        email: row.email,
        shiftIds: JSON.parse(row.shiftIds),
        coordinatorAt: JSON.parse(row.coordinatorAt),
      })
    );
}

export function staffOf(db: Db, schoolId: string): StaffMember[] {
  return select(db, 'schoolId = ? ORDER BY members.rowid', schoolId);
}

export function findStaffMember(
  db: Db,
  schoolId: string,
  id: string
): StaffMember {
  const [person] = select(db, 'schoolId = ? AND members.id = ?', schoolId, id);
  if (!person) throw notFound();
  return person;
}

/** The people named by a request's `memberIds`. */
export function chosenStaff(
  db: Db,
  schoolId: string,
  memberIds: string[]
): StaffMember[] {
  const people = select(
    db,
    `+schoolId = ? AND status <> 'removed' AND members.id IN (SELECT value FROM json_each(?))`,
    schoolId,
    JSON.stringify(memberIds)
  );
  if (people.length < memberIds.length) throw invalid({ memberIds: 'unknown' });
  return people;
}
