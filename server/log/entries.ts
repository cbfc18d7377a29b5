import { setImmediate as nextTurn } from 'node:timers/promises';
import { DateTime } from 'luxon';
import type { LogFilter, LogRow } from '@/contract/log';
import type { Member } from '@/contract/member';
import { LEVELS, STATUSES } from '@/contract/vocabulary';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';

const CHUNK_SIZE = 50;

/** A place in the Log's order, which is newest first. */
export interface Position {
  createdAt: number;
  seq: number;
}

export interface Entry
  extends Position, Omit<LogRow, 'createdAt' | 'closedAt' | 'durationSeconds'> {
  acceptedAt: number | null;
  arrivedAt: number | null;
  escalatedAt: number | null;
  closedAt: number | null;
}

interface Search {
  reader: Member;
  filter: LogFilter;
  timeZone: string;
}

export function searchFor(
  { rosters }: ServerContext,
  reader: Member,
  filter: LogFilter
): Search {
  return { reader, filter, timeZone: rosters.of(reader.schoolId).timeZone };
}

/** Whole seconds from the SOS to a later moment, if that moment came. */
export function secondsTo(
  { createdAt }: { createdAt: number },
  moment: number | null
): number | null {
  if (moment === null) return null;
  return Math.max(0, Math.floor((moment - createdAt) / 1000));
}

// An unset filter lists all its values instead of being left out. SQLite then
// seeks to each site, level and status in logIndex and leaves it as soon as its
// rows are too old for the page, so no filter ever scans the school's history.
const MATCHES = `
  siteId IN (SELECT id FROM sites WHERE schoolId = @schoolId AND id = coalesce(@siteId, id))
  AND level IN (SELECT value FROM json_each(@levels))
  AND status IN (SELECT value FROM json_each(@statuses))
  AND createdAt >= @since AND (createdAt, seq) < (@createdAt, @seq)`;

function entriesSql(limit: number): string {
  const newest = `ORDER BY createdAt DESC, seq DESC LIMIT ${limit}`;
  return `
    WITH finished AS (
      SELECT createdAt, seq FROM logIndex WHERE readerId = @readerId AND ${MATCHES} ${newest}
    ), active AS (
      SELECT createdAt, seq FROM emergencies e
      WHERE schoolId = @schoolId AND closedAt IS NULL AND ${MATCHES}
        AND (@readerId IN (schoolId, requesterId)
          OR EXISTS (SELECT 1 FROM handlers WHERE emergencyId = e.id AND memberId = @readerId))
    ), page AS (
      SELECT * FROM finished UNION ALL SELECT * FROM active ${newest}
    )
    SELECT e.seq, e.id, e.siteId, sites.name AS siteName, e.level, e.status, e.drill,
      e.handlerId, members.displayName AS handlerName, e.outcome,
      e.createdAt, e.acceptedAt, e.arrivedAt, e.escalatedAt, e.closedAt
    FROM page
    CROSS JOIN emergencies e ON e.seq = page.seq
    CROSS JOIN sites ON sites.id = e.siteId
    LEFT JOIN members ON members.id = e.handlerId
    ORDER BY page.createdAt DESC, page.seq DESC`;
}

function dayStart(date: string, zone: string, daysLater = 0): number {
  return DateTime.fromISO(date, { zone })
    .plus({ days: daysLater })
    .startOf('day')
    .toMillis();
}

/** The newest entries that the reader may see, older than `after` if given. */
export function readEntries(
  db: Db,
  { reader, filter, timeZone }: Search,
  limit: number,
  after?: Position
): Entry[] {
  const until = filter.to
    ? dayStart(filter.to, timeZone, 1)
    : Number.MAX_SAFE_INTEGER;
  const { createdAt, seq } =
    after && after.createdAt < until ? after : { createdAt: until, seq: 0 };

  const entries = db.all<Entry>(entriesSql(limit), {
    schoolId: reader.schoolId,
    readerId: reader.isAdmin ? reader.schoolId : reader.id,
    siteId: filter.siteId,
    levels: JSON.stringify(filter.level ? [filter.level] : LEVELS),
    statuses: JSON.stringify(filter.status ? [filter.status] : STATUSES),
    since: filter.from ? dayStart(filter.from, timeZone) : 0,
    createdAt,
    seq,
  });
  for (const entry of entries) entry.drill = Boolean(entry.drill);
  return entries;
}

/** Every matching entry, in chunks between which alarms get their turn. */
export async function* walkEntries(
  db: Db,
  search: Search
): AsyncGenerator<Entry[]> {
  let chunk: Entry[] = [];
  do {
    await nextTurn();
    chunk = readEntries(db, search, CHUNK_SIZE, chunk.at(-1));
    yield chunk;
  } while (chunk.length === CHUNK_SIZE);
}
