import { randomUUID } from 'node:crypto';
import type { Member } from '@/contract/member';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { addPlaces, saveDuties, storedRoles } from '../members/duties';
import type { PlannedRow } from './planRow';

export function applyImport(
  ctx: ServerContext,
  actor: Member,
  rows: PlannedRow[]
): void {
  const { db } = ctx;
  const now = ctx.clock.now();
  db.transaction(() => {
    for (const { shown, person, duties } of rows) {
      if (person) {
        if (shown.was.displayName)
          db.run(
            'UPDATE members SET displayName = ? WHERE id = ?',
            shown.displayName,
            person.id
          );
        saveDuties(db, person.id, person, duties);
        continue;
      }
      const id = randomUUID();
      db.run(
        `INSERT INTO members (id, schoolId, invitedEmail, joined, status, displayName, roles, mainSiteId, createdAt)
         VALUES (?, ?, ?, 0, 'invited', ?, ?, ?, ?)`,
        id,
        actor.schoolId,
        shown.email,
        shown.displayName,
        storedRoles(duties),
        duties.mainSiteId,
        now
      );
      addPlaces(db, id, duties);
    }
    recordChange(ctx, actor, 'staffImported', { count: rows.length });
  });
}
