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

export function saveDuties(
  db: Db,
  memberId: string,
  before: Duties,
  after: Duties
): void {
  db.run(
    'UPDATE members SET roles = ?, mainSiteId = ?, isNew = 0 WHERE id = ?',
    JSON.stringify(after.roles.filter(role => role !== 'coordinator')),
    after.mainSiteId,
    memberId
  );
  for (const [field, table] of [
    ['shiftIds', 'shiftAssignments'],
    ['coordinatorAt', 'coordinators'],
  ] as const) {
    if (canonical(before[field]) === canonical(after[field])) continue;
    db.run(`DELETE FROM ${table} WHERE memberId = ?`, memberId);
    for (const id of after[field])
      db.run(`INSERT INTO ${table} VALUES (?, ?)`, memberId, id);
  }
}
