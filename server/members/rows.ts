import type { Member } from '@/contract/member';
import type { Role } from '@/contract/vocabulary';
import { iso } from '../database/instants';

export const MEMBER_COLUMNS = `members.id, members.schoolId, members.userId,
  members.status, displayName, isAdmin, isNew, roles, mainSiteId, doNotDisturb,
  doNotDisturbUntil,
  EXISTS (SELECT 1 FROM coordinators WHERE memberId = members.id) AS coordinates`;

export interface MemberRow {
  id: string;
  schoolId: string;
  userId: string | null;
  status: 'active' | 'invited' | 'removed' | 'left';
  displayName: string;
  isAdmin: number;
  isNew: number;
  roles: string;
  mainSiteId: string;
  doNotDisturb: number;
  doNotDisturbUntil: number | null;
  coordinates: number;
}

export function toMember(row: MemberRow): Member {
  const roles: Role[] = JSON.parse(row.roles);
  return {
    id: row.id,
    schoolId: row.schoolId,
    userId: row.userId,
    displayName: row.displayName,
    isAdmin: !!row.isAdmin,
    roles: row.coordinates ? [...roles, 'coordinator'] : roles,
    mainSiteId: row.mainSiteId,
    doNotDisturb: !!row.doNotDisturb,
    doNotDisturbUntil: iso(row.doNotDisturbUntil),
    active: row.status === 'active',
    isNew: !!row.isNew,
  };
}
