import { matchesSearch } from '@/components/matchesSearch';
import type { StaffMember } from '@/contract/member';
import type { AlertRole } from '@/contract/vocabulary';
import { standingOf, type Standing } from './standing';

export interface StaffFilter {
  standing: Standing | null;
  role: AlertRole | null;
  siteId: string | null;
}

export const NO_FILTER: StaffFilter = {
  standing: null,
  role: null,
  siteId: null,
};

export function rolesOf({ roles, isAdmin }: StaffMember): AlertRole[] {
  return isAdmin ? [...roles, 'administrator'] : roles;
}

/** New members come first. Removed ones show only when asked or searched for. */
export function filterStaff(
  everyone: StaffMember[],
  { standing, role, siteId }: StaffFilter,
  query: string
): StaffMember[] {
  const waiting = (person: StaffMember): number =>
    Number(standingOf(person) === 'new');
  return everyone
    .filter(
      person =>
        (standing
          ? standingOf(person) === standing
          : query || person.status !== 'removed') &&
        (!role || rolesOf(person).includes(role)) &&
        (!siteId || person.mainSiteId === siteId) &&
        (!query ||
          matchesSearch(`${person.displayName} ${person.email ?? ''}`, query))
    )
    .sort((a, b) => waiting(b) - waiting(a));
}
