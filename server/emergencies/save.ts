import type { Db } from '../database/db';
import { groupBy } from '../groupBy';
import type { AlertRow, EmergencyRow, Rescue } from './record';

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

const SHARED = [
  'emergencyId',
  'callOutId',
  'role',
  'state',
  'version',
  'updatedAt',
  'reachedAt',
  'seenAt',
  'answeredAt',
  'pushOwed',
] as const;
const SAVE_ALERTS = `REPLACE INTO alerts (memberId, id, ${SHARED})
  SELECT key, value, ${SHARED.map(() => '?')} FROM json_each(?)`;

/** Alerts that differ only in whose they are go in one statement. */
function saveAlerts(db: Db, alerts: AlertRow[]): void {
  const patterns: AlertRow[] = [];
  function patternOf(alert: AlertRow): AlertRow {
    const known = patterns.find(pattern =>
      SHARED.every(column => pattern[column] === alert[column])
    );
    if (!known) patterns.push(alert);
    return known ?? alert;
  }
  for (const [pattern, alike] of groupBy(alerts, patternOf)) {
    const idsByMember = `{${alike.map(({ memberId, id }) => `"${memberId}":"${id}"`)}}`;
    db.run(SAVE_ALERTS, ...SHARED.map(column => pattern[column]), idsByMember);
  }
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
  saveAlerts(
    db,
    rescue.alerts.filter(alert => touched.has(alert))
  );
}
