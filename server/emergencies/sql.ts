import type { Db } from '../database/db';
import type { EmergencyRow, Rescue } from './record';

export function loadRescue(db: Db, id: string): Rescue | undefined {
  const emergency = db.get<EmergencyRow & { siteName: string }>(
    `SELECT emergencies.*, sites.name AS siteName,
       coalesce((SELECT text FROM notes WHERE id = noteId), '') AS note,
       coalesce((SELECT text FROM notes WHERE id = closeNoteId), '') AS closeNote
     FROM emergencies JOIN sites ON sites.id = siteId WHERE emergencies.id = ?`,
    id
  );
  return (
    emergency && {
      emergency,
      siteName: emergency.siteName,
      handlers: db.all('SELECT * FROM handlers WHERE emergencyId = ?', id),
      callOuts: db.all(
        'SELECT * FROM callOuts WHERE emergencyId = ? ORDER BY position',
        id
      ),
      alerts: db.all(
        `SELECT alerts.* FROM callOuts JOIN alerts
         ON alerts.emergencyId = callOuts.emergencyId AND callOutId = callOuts.id
       WHERE callOuts.emergencyId = ? ORDER BY position`,
        id
      ),
      jobs: db.all(
        'SELECT * FROM jobs WHERE emergencyId = ? ORDER BY kind',
        id
      ),
      steps: db.all(
        'SELECT * FROM steps WHERE emergencyId = ? ORDER BY position',
        id
      ),
      milestones: db.all(
        'SELECT * FROM milestones WHERE emergencyId = ? ORDER BY position',
        id
      ),
    }
  );
}

function ids(rows: { id: string }[]): string[] {
  return rows.map(row => row.id);
}

const ACTIVE =
  'SELECT id FROM emergencies INDEXED BY activeEmergencies WHERE closedAt IS NULL';

export function activeIds(db: Db, schoolId: string): string[] {
  return ids(db.all(`${ACTIVE} AND schoolId = ? ORDER BY seq`, schoolId));
}

export function activeDrillIds(db: Db, schoolId: string): string[] {
  return ids(db.all(`${ACTIVE} AND schoolId = ? AND drill`, schoolId));
}

export function dueIds(db: Db, now: number): string[] {
  return ids(db.all(`${ACTIVE} AND nextDueAt <= ?`, now));
}

/**
 * Makes the next scheduler tick follow up the school's active emergencies. Call
 * it in the transaction that ends a membership, so that a crash cannot lose it.
 */
export function scheduleFollowUp(db: Db, schoolId: string, now: number): void {
  db.run(
    `UPDATE emergencies SET nextDueAt = ? WHERE id IN (${ACTIVE} AND schoolId = ?)`,
    now,
    schoolId
  );
}

export function idsOwingPushes(db: Db): string[] {
  return ids(
    db.all(
      `${ACTIVE} AND EXISTS (SELECT 1 FROM alerts WHERE emergencyId = emergencies.id AND pushOwed)`
    )
  );
}

export function idsNotReaching(
  db: Db,
  schoolId: string,
  memberId: string,
  calledBefore: number
): string[] {
  return ids(
    db.all(
      `${ACTIVE} AND schoolId = ? AND EXISTS (
       SELECT 1 FROM callOuts JOIN alerts
         ON alerts.emergencyId = callOuts.emergencyId AND callOutId = callOuts.id
       WHERE callOuts.emergencyId = emergencies.id AND endedAt IS NULL
         AND memberId = ? AND callOuts.createdAt < ? AND (state = 'failed' OR pushOwed))`,
      schoolId,
      memberId,
      calledBefore
    )
  );
}

export function idOfRequest(
  db: Db,
  requesterId: string,
  requestId: string
): string | undefined {
  return db.get<{ id: string }>(
    'SELECT id FROM emergencies WHERE requesterId = ? AND requestId = ?',
    requesterId,
    requestId
  )?.id;
}
