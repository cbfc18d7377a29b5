import type { Db } from '../database/db';
import { chosenStaff } from './staff';

const TEAM_COLUMNS = {
  shiftAssignments: 'shiftId',
  coordinators: 'siteId',
} as const;

/**
 * Sets the people of a shift or of a site's coordinator group, which confirms
 * the new ones among them. Answers whether anything changed.
 */
export function setTeam(
  db: Db,
  table: keyof typeof TEAM_COLUMNS,
  team: { id: string; schoolId: string },
  memberIds: string[]
): boolean {
  const newcomers = chosenStaff(db, team.schoolId, memberIds).filter(
    person => person.isNew
  );
  for (const { id } of newcomers)
    db.run('UPDATE members SET isNew = 0 WHERE id = ?', id);

  const chosen = JSON.stringify(memberIds);
  // Removed people keep their places, to have them back if they are restored.
  const dropped = db.run(
    `DELETE FROM ${table} WHERE ${TEAM_COLUMNS[table]} = ?
       AND memberId NOT IN (SELECT value FROM json_each(?))
       AND (SELECT status FROM members WHERE id = memberId) <> 'removed'`,
    team.id,
    chosen
  );
  const added = db.run(
    `INSERT OR IGNORE INTO ${table} SELECT value, ? FROM json_each(?)`,
    team.id,
    chosen
  );
  return dropped + added > 0;
}
