import { setImmediate as nextTurn } from 'node:timers/promises';
import type { StaffMember } from '@/contract/member';
import type { Db } from '../database/db';
import { invalid, notFound } from '../http/refusal';
import { MEMBER_COLUMNS, toMember, type MemberRow } from './rows';

interface StaffRow extends MemberRow {
  email: string | null;
  shiftIds: string;
  coordinatorAt: string;
}

const PEOPLE_PER_TURN = 400;

function load(db: Db, schoolId: string, memberIds: string[]): StaffMember[] {
  return db
    .all<StaffRow>(
      `SELECT ${MEMBER_COLUMNS}, coalesce(users.email, invitedEmail) AS email,
         (SELECT json_group_array(shiftId) FROM shiftAssignments WHERE memberId = members.id) AS shiftIds,
         (SELECT json_group_array(siteId) FROM coordinators WHERE memberId = members.id) AS coordinatorAt
       FROM json_each(?) CROSS JOIN members ON members.id = value
       LEFT JOIN users ON users.id = userId
       WHERE schoolId = ? AND status <> 'left'`,
      JSON.stringify(memberIds),
      schoolId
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

/** Pauses between batches, so that a large school holds up no alarm. */
export async function staffOf(
  db: Db,
  schoolId: string,
  pause: () => unknown = nextTurn
): Promise<StaffMember[]> {
  const ids = db
    .all<{ id: string }>(
      'SELECT id FROM members WHERE schoolId = ? ORDER BY rowid',
      schoolId
    )
    .map(({ id }) => id);
  const staff: StaffMember[] = [];
  for (let at = 0; at < ids.length; at += PEOPLE_PER_TURN) {
    if (at) await pause();
    staff.push(...load(db, schoolId, ids.slice(at, at + PEOPLE_PER_TURN)));
  }
  return staff;
}

export function findStaffMember(
  db: Db,
  schoolId: string,
  id: string
): StaffMember {
  const [person] = load(db, schoolId, [id]);
  if (!person) throw notFound();
  return person;
}

/** The people named by a request's `memberIds`. */
export function chosenStaff(
  db: Db,
  schoolId: string,
  memberIds: string[]
): StaffMember[] {
  const people = load(db, schoolId, memberIds).filter(
    person => person.status !== 'removed'
  );
  if (people.length < memberIds.length) throw invalid({ memberIds: 'unknown' });
  return people;
}
