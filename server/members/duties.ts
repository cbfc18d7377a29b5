import type { MemberEdit, StaffMember } from '@/contract/member';
import { ROLES } from '@/contract/vocabulary';
import type { Db } from '../database/db';

const DUTY_FIELDS = ['roles', 'mainSiteId', 'shiftIds'] as const;
export type DutyField = (typeof DUTY_FIELDS)[number];

/** What decides when and where a person is alerted. */
export type Duties = Pick<StaffMember, DutyField | 'coordinatorAt'>;

/** A new coordinator joins their main site's group; a former one leaves all. */
export function editDuties(
  before: Duties,
  {
    roles = before.roles,
    mainSiteId = before.mainSiteId,
    shiftIds = before.shiftIds,
  }: MemberEdit
): Duties {
  const groups = before.coordinatorAt.length
    ? before.coordinatorAt
    : [mainSiteId];
  return {
    roles: ROLES.filter(role => roles.includes(role)),
    mainSiteId,
    shiftIds,
    coordinatorAt: roles.includes('coordinator') ? groups : [],
  };
}

function canonical(value: string | string[]): string {
  return typeof value === 'string' ? value : [...value].sort().join();
}

export function changedDuties(before: Duties, after: Duties): DutyField[] {
  return DUTY_FIELDS.filter(
    field => canonical(before[field]) !== canonical(after[field])
  );
}

/** The coordinator role is not stored: it is a place in a group. */
export function storedRoles({ roles }: Duties): string {
  return JSON.stringify(roles.filter(role => role !== 'coordinator'));
}

/** Puts a person on their shifts and in their coordinator groups. */
export function addPlaces(db: Db, memberId: string, duties: Duties): void {
  for (const shiftId of duties.shiftIds)
    db.run(
      'INSERT INTO shiftAssignments (memberId, shiftId) VALUES (?, ?)',
      memberId,
      shiftId
    );
  for (const siteId of duties.coordinatorAt)
    db.run(
      'INSERT INTO coordinators (memberId, siteId) VALUES (?, ?)',
      memberId,
      siteId
    );
}

export function saveDuties(
  db: Db,
  memberId: string,
  before: Duties,
  after: Duties
): void {
  db.run(
    'UPDATE members SET roles = ?, mainSiteId = ?, isNew = 0 WHERE id = ?',
    storedRoles(after),
    after.mainSiteId,
    memberId
  );
  const [had, has] = [before, after].map(duties =>
    canonical([...duties.shiftIds, ...duties.coordinatorAt])
  );
  if (had === has) return;
  db.run('DELETE FROM shiftAssignments WHERE memberId = ?', memberId);
  db.run('DELETE FROM coordinators WHERE memberId = ?', memberId);
  addPlaces(db, memberId, after);
}
