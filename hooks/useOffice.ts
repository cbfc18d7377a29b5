import { useMemo } from 'react';
import type { StaffMember } from '@/contract/member';
import type { Shift } from '@/contract/shift';
import type { Site } from '@/contract/site';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

/** The school as its administrators set it up. */
export interface Office {
  /** By name, removed people included. */
  everyone: StaffMember[];
  /** By name, without removed people. */
  staff: StaffMember[];
  /** Without archived ones. */
  sites: Site[];
  /** By site, then by start. */
  shifts: Shift[];
  siteName: (siteId: string) => string;
  /** A shift away from the person's main site is named with its own. */
  shiftNames: (
    person: Pick<StaffMember, 'shiftIds' | 'mainSiteId'>
  ) => string[];
}

interface OfficeQuery {
  data: Office | undefined;
  error: unknown;
  refetch: () => unknown;
}

function assemble(
  members: StaffMember[],
  allSites: Site[],
  allShifts: Shift[]
): Office {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const everyone = [...members].sort((a, b) =>
    compare(a.displayName, b.displayName)
  );
  const sites = allSites.filter(site => !site.archived);
  const shifts = sites.flatMap(site =>
    allShifts.filter(shift => shift.siteId === site.id)
  );
  const siteName = (siteId: string): string =>
    allSites.find(site => site.id === siteId)?.name ?? '';
  return {
    everyone,
    staff: everyone.filter(person => person.status !== 'removed'),
    sites,
    shifts,
    siteName,
    shiftNames: ({ shiftIds, mainSiteId }) =>
      shifts
        .filter(({ id }) => shiftIds.includes(id))
        .map(({ name, siteId }) =>
          siteId === mainSiteId ? name : `${name} (${siteName(siteId)})`
        ),
  };
}

export function useOffice(): OfficeQuery {
  const { sites } = useMe();
  const members = useApiQuery('GET /members');
  const shifts = useApiQuery('GET /shifts');
  return {
    data: useMemo(
      () =>
        members.data &&
        shifts.data &&
        assemble(members.data.rows, sites, shifts.data.rows),
      [members.data, sites, shifts.data]
    ),
    error: members.error ?? shifts.error,
    refetch: () => Promise.all([members.refetch(), shifts.refetch()]),
  };
}
