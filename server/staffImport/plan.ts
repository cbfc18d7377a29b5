import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ImportProblem } from '@/contract/staffImport';
import type { Db } from '../database/db';
import { removedPeople } from '../members/removal';
import { staffOf } from '../members/staff';
import { shiftsOf } from '../shifts/rows';
import { openSitesOf } from '../sites/find';
import { createPlanner, type PlannedRow } from './planRow';
import type { StaffList } from './readEntries';

const ROWS_PER_TURN = 250;

interface Plan {
  rows: PlannedRow[];
  problems: ImportProblem[];
}

async function draft(
  db: Db,
  schoolId: string,
  list: StaffList,
  pause: () => unknown
): Promise<Plan> {
  const staff = new Map(
    (await staffOf(db, schoolId, pause)).map(person => [person.email, person])
  );
  const removedAs = removedPeople(db, schoolId);
  const planRow = createPlanner(
    openSitesOf(db, schoolId),
    shiftsOf(db, schoolId)
  );
  const faulty = new Set(list.problems.map(({ row }) => row));
  const plan: Plan = { rows: [], problems: [...list.problems] };

  for (const [index, entry] of list.entries.entries()) {
    if (index % ROWS_PER_TURN === 0) await pause();
    const outcome = planRow(
      entry,
      staff.get(entry.email) ?? removedAs(entry.email)
    );
    if (Array.isArray(outcome)) plan.problems.push(...outcome);
    else if (!faulty.has(entry.row)) plan.rows.push(outcome);
  }
  plan.problems.sort((a, b) => Number(a.row) - Number(b.row));
  return plan;
}

/** Every change to a school moves its roster's stamp or adds to its change log. */
function fingerprint(db: Db, schoolId: string): string {
  return JSON.stringify(
    db.get(
      `SELECT rosterStamp, (SELECT max(id) FROM changes WHERE schoolId = schools.id)
     FROM schools WHERE id = ?`,
      schoolId
    )
  );
}

/**
 * Lets other calls through while it works. Should one of them change the
 * school, the plan is made again in one go, so that it is never out of date.
 */
export async function planImport(
  db: Db,
  schoolId: string,
  list: StaffList
): Promise<Plan> {
  const before = fingerprint(db, schoolId);
  const plan = await draft(db, schoolId, list, nextTurn);
  return fingerprint(db, schoolId) === before
    ? plan
    : draft(db, schoolId, list, () => {});
}
