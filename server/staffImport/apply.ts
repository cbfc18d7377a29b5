import { randomUUID } from 'node:crypto';
import type { Member } from '@/contract/member';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import { saveDuties, savePlaces, storedRoles } from '../members/saveDuties';
import type { PlannedRow } from './planRow';

function invite(
  { db, clock }: ServerContext,
  schoolId: string,
  rows: PlannedRow[]
): void {
  const people = rows.flatMap(({ person, shown, duties }) =>
    person ? [] : { id: randomUUID(), shown, after: duties }
  );
  db.run(
    `INSERT INTO members (id, invitedEmail, displayName, roles, mainSiteId, joined, status, schoolId, createdAt)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, 0, 'invited', ?, ?
     FROM json_each(?)`,
    schoolId,
    clock.now(),
    JSON.stringify(
      people.map(({ id, shown, after }) => [
        id,
        shown.email,
        shown.displayName,
        storedRoles(after),
        after.mainSiteId,
      ])
    )
  );
  savePlaces(db, people);
}

function update(db: Db, rows: PlannedRow[]): void {
  const people = rows.flatMap(({ person, shown, duties }) =>
    person ? { id: person.id, shown, before: person, after: duties } : []
  );
  for (const { id, shown } of people) {
    if (shown.was.displayName)
      db.run(
        'UPDATE members SET displayName = ? WHERE id = ?',
        shown.displayName,
        id
      );
  }
  saveDuties(db, people);
}

export function applyImport(
  ctx: ServerContext,
  actor: Member,
  rows: PlannedRow[]
): void {
  ctx.db.transaction(() => {
    invite(ctx, actor.schoolId, rows);
    update(ctx.db, rows);
    recordChange(ctx, actor, 'staffImported', { count: rows.length });
  });
}
