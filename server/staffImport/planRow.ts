import { changedDuties, editDuties, type Duties } from '@/contract/duties';
import type { StaffMember } from '@/contract/member';
import type { Shift } from '@/contract/shift';
import type { Site } from '@/contract/site';
import type { ImportProblem, ImportRow } from '@/contract/staffImport';
import { createDirectory } from './directory';
import { problem } from './problems';
import type { Entry } from './readEntries';

export interface PlannedRow {
  shown: ImportRow;
  /** Who has that address now, if anyone does. */
  person: StaffMember | undefined;
  duties: Duties;
}

type Planner = (
  entry: Entry,
  person: StaffMember | undefined
) => PlannedRow | ImportProblem[];

const MOST_PROBLEMS_PER_CELL = 5;

function describe(
  entry: Entry,
  person: StaffMember | undefined,
  duties: Duties
): PlannedRow {
  // Once someone has joined, their name is theirs to choose.
  const { displayName } =
    person && person.status !== 'invited' ? person : entry;
  let action: ImportRow['action'] = 'add';
  let was: ImportRow['was'] = {};
  if (person) {
    was = Object.fromEntries(
      changedDuties(person, duties).map(field => [field, person[field]])
    );
    if (displayName !== person.displayName)
      was.displayName = person.displayName;
    action = Object.keys(was).length ? 'change' : 'same';
    if (person.status === 'removed') action = 'skip';
  }
  const { roles, mainSiteId, shiftIds } = duties;
  return {
    person,
    duties,
    shown: {
      row: entry.row,
      action,
      email: entry.email,
      displayName,
      roles,
      mainSiteId,
      shiftIds,
      was,
    },
  };
}

/** Works out what a row would do to a school with these open sites and shifts. */
export function createPlanner(sites: Site[], shifts: Shift[]): Planner {
  const { findSite, matchShifts } = createDirectory(sites, shifts);
  const newcomer: Duties = {
    roles: [],
    mainSiteId: sites[0].id,
    shiftIds: [],
    coordinatorAt: [],
  };

  return (entry, person) => {
    if (person?.status === 'removed') return describe(entry, person, person);
    const before = person ?? newcomer;
    const site = entry.site
      ? findSite(entry.site)
      : sites.find(({ id }) => id === before.mainSiteId);
    if (!site) return [problem(entry.row, 'siteUnknown', entry.site)];

    const matches = entry.shifts ? matchShifts(entry.shifts, site) : undefined;
    const unknown = matches?.filter(({ shiftIds }) => !shiftIds.length);
    if (unknown?.length) {
      return unknown
        .slice(0, MOST_PROBLEMS_PER_CELL)
        .map(({ shiftName, siteName }) =>
          findSite(siteName)
            ? problem(entry.row, 'shiftUnknown', shiftName, siteName)
            : problem(entry.row, 'siteUnknown', siteName)
        );
    }

    const shiftIds = matches && [
      ...new Set(matches.flatMap(match => match.shiftIds)),
    ];
    return describe(
      entry,
      person,
      editDuties(before, { roles: entry.roles, mainSiteId: site.id, shiftIds })
    );
  };
}
