import type { MemberEdit, StaffMember } from './member';
import { ROLES } from './vocabulary';

export const DUTY_FIELDS = ['roles', 'mainSiteId', 'shiftIds'] as const;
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
