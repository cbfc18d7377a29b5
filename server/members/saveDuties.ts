import type { Duties } from '@/contract/duties';
import type { Db } from '../database/db';

// Each statement here serves everyone at once. Row by row, an edit of thousands
// would hold up alarms several times as long.

type Places = Pick<Duties, 'shiftIds' | 'coordinatorAt'>;

interface Reassignment {
  id: string;
  before?: Places;
  after: Duties;
}

const PLACE_TABLES = [
  {
    field: 'shiftIds',
    table: 'shiftAssignments',
    columns: 'memberId, shiftId',
  },
  {
    field: 'coordinatorAt',
    table: 'coordinators',
    columns: 'memberId, siteId',
  },
] as const;

const PAIRS = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';

/** The coordinator role is not stored: it is a place in a group. */
export function storedRoles({ roles }: Duties): string {
  return JSON.stringify(roles.filter(role => role !== 'coordinator'));
}

function pairs(
  memberId: string,
  among: string[] = [],
  except: string[] = []
): string[][] {
  return among.filter(id => !except.includes(id)).map(id => [memberId, id]);
}

/** Puts people on their shifts and in their coordinator groups. */
export function savePlaces(db: Db, people: Reassignment[]): void {
  for (const { field, table, columns } of PLACE_TABLES) {
    const lost = people.flatMap(({ id, before, after }) =>
      pairs(id, before?.[field], after[field])
    );
    const gained = people.flatMap(({ id, before, after }) =>
      pairs(id, after[field], before?.[field])
    );
    db.run(
      `DELETE FROM ${table} WHERE (${columns}) IN (${PAIRS})`,
      JSON.stringify(lost)
    );
    db.run(
      `INSERT INTO ${table} (${columns}) ${PAIRS}`,
      JSON.stringify(gained)
    );
  }
}

export function saveDuties(db: Db, people: Reassignment[]): void {
  db.run(
    `UPDATE members SET roles = value ->> 1, mainSiteId = value ->> 2, isNew = 0
     FROM json_each(?) WHERE members.id = value ->> 0`,
    JSON.stringify(
      people.map(({ id, after }) => [id, storedRoles(after), after.mainSiteId])
    )
  );
  savePlaces(db, people);
}
