import type { Db } from '../database/db';
import type { AlertRow, EmergencyRow, Rescue } from './record';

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

/** Inserts a row from its named fields, or updates the columns that change. */
function upsert(table: string, fixed: string, changing = ''): string {
  const updated = changing.match(/\w+/g) ?? [];
  const columns = [...fixed.split(' '), ...updated];
  const update = updated.map(column => `${column} = excluded.${column}`).join();
  return `INSERT INTO ${table} (${columns}) VALUES (${columns.map(column => `@${column}`)})
    ${update && `ON CONFLICT DO UPDATE SET ${update}`}`;
}

const SAVE_EMERGENCY = upsert(
  'emergencies',
  'id schoolId siteId drill requestId requesterId createdAt',
  `level status medicine noteId handlerId outcome closeNoteId version acceptedAt arrivedAt
   escalatedAt allClearAt closedAt arrivalDueAt arrivalOverdue nextDueAt`
);

const SAVE_PARTS = (
  [
    ['handlers', 'memberId', ''],
    [
      'callOuts',
      'id position kind tier callerId createdAt',
      'answeredById endedAt resendDueAt escalationDueAt',
    ],
    [
      'jobs',
      'kind escalationDueAt',
      'takenById takenAt doneAt reminderDueAt escalatedAt',
    ],
    [
      'steps',
      'position id requestId authorId type createdAt',
      'text pupilInitials',
    ],
    ['milestones', 'position id type actorId subjectId createdAt', ''],
  ] as const
).map(([table, fixed, changing]) => ({
  table,
  sql: upsert(table, `emergencyId ${fixed}`, changing),
}));

/** By position, since binding by name is slow for hundreds of rows. */
function saveAlert(db: Db, alert: AlertRow): void {
  db.run(
    `REPLACE INTO alerts (emergencyId, callOutId, memberId, id, role, state, version,
       updatedAt, reachedAt, seenAt, answeredAt, pushOwed)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    alert.emergencyId,
    alert.callOutId,
    alert.memberId,
    alert.id,
    alert.role,
    alert.state,
    alert.version,
    alert.updatedAt,
    alert.reachedAt,
    alert.seenAt,
    alert.answeredAt,
    alert.pushOwed
  );
}

/** A note that changes is blanked and written anew, so that no row grows. */
function saveNote(db: Db, text: string, id?: number | null): number | null {
  const blank = "UPDATE notes SET text = '' WHERE id = ? AND text <> ?";
  if (id && !db.run(blank, id, text)) return id;
  if (!text) return null;
  return db.get<{ id: number }>(
    'INSERT INTO notes (text) VALUES (?) RETURNING id',
    text
  )!.id;
}

function saveEmergency(db: Db, row: EmergencyRow): void {
  row.noteId = saveNote(db, row.note, row.noteId);
  row.closeNoteId = saveNote(db, row.closeNote, row.closeNoteId);
  db.run(SAVE_EMERGENCY, row);
}

export function saveRescue(db: Db, rescue: Rescue, touched: Set<object>): void {
  if (touched.has(rescue.emergency)) saveEmergency(db, rescue.emergency);
  for (const { table, sql } of SAVE_PARTS) {
    for (const row of rescue[table]) if (touched.has(row)) db.run(sql, row);
  }
  for (const alert of rescue.alerts)
    if (touched.has(alert)) saveAlert(db, alert);
}
