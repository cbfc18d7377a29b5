import { setImmediate as nextTurn } from 'node:timers/promises';
import { DateTime } from 'luxon';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import type { Db } from '../database/db';
import {
  HOLDS_TEXT,
  announceRemoval,
  emptyJournal,
  eraseText,
} from './freeText';

const HOUR_MS = 60 * 60 * 1000;
const CHUNK_SIZE = 10;
/** A request or a shutdown waits for one batch, never for a whole backlog. */
const CHUNKS_PER_BATCH = 100;

interface Expired {
  id: string;
  createdAt: number;
  seq: number;
  holdsText: 0 | 1;
}

function cutOff(now: number, months: number): number {
  return DateTime.fromMillis(now, { zone: 'utc' }).minus({ months }).toMillis();
}

/** In chunks between which alarms get their turn. */
async function* expired(
  db: Db,
  schoolId: string,
  before: number
): AsyncGenerator<Expired[]> {
  // One that nobody ever closed does not get to keep its text.
  for (const state of [
    'closedAt IS NOT NULL AND erased = 0',
    'closedAt IS NULL',
  ]) {
    let chunk: Expired[] = [];
    do {
      await nextTurn();
      const { createdAt = 0, seq = 0 } = chunk.at(-1) ?? {};
      chunk = db.all(
        `SELECT id, createdAt, seq, ${HOLDS_TEXT} AS holdsText FROM emergencies
         WHERE schoolId = ? AND ${state} AND createdAt < ? AND (createdAt, seq) > (?, ?)
         ORDER BY createdAt, seq LIMIT ${CHUNK_SIZE}`,
        schoolId,
        before,
        createdAt,
        seq
      );
      if (chunk.length) yield chunk;
    } while (chunk.length === CHUNK_SIZE);
  }
}

export async function countAffected(
  { db, clock }: ServerContext,
  schoolId: string,
  months: number
): Promise<number> {
  let affected = 0;
  for await (const chunk of expired(
    db,
    schoolId,
    cutOff(clock.now(), months)
  )) {
    affected += chunk.filter(({ holdsText }) => holdsText).length;
  }
  return affected;
}

/** Says whether the school has more to erase. */
async function eraseBatch(
  ctx: ServerContext,
  schoolId: string
): Promise<boolean> {
  const { db, clock } = ctx;
  const { retentionMonths } = db.get<{ retentionMonths: number }>(
    'SELECT retentionMonths FROM schools WHERE id = ?',
    schoolId
  )!;
  const before = cutOff(clock.now(), retentionMonths);
  let chunks = 0;
  let count = 0;

  for await (const chunk of expired(db, schoolId, before)) {
    db.transaction(() => {
      for (const { id, holdsText } of chunk) {
        if (holdsText && eraseText(db, id)) count++;
        db.run(
          'UPDATE emergencies SET erased = 1 WHERE id = ? AND closedAt IS NOT NULL',
          id
        );
      }
    });
    // Many small checkpoints, since one large one would hold up an alarm.
    await nextTurn();
    db.connection.pragma('wal_checkpoint(PASSIVE)');
    if (++chunks === CHUNKS_PER_BATCH) break;
  }

  if (count) {
    emptyJournal(db);
    recordChange(ctx, { id: null, schoolId }, 'textErased', { count });
    announceRemoval(ctx, schoolId);
  }
  return chunks === CHUNKS_PER_BATCH;
}

/** Erases every hour, and answers with a way to do so for one school now. */
export function scheduleErasure(
  ctx: ServerContext
): (schoolId: string) => Promise<void> {
  const { db, scheduler } = ctx;
  const backlog = new Set<string>();

  async function erase(schoolId: string): Promise<void> {
    backlog.delete(schoolId);
    if (await eraseBatch(ctx, schoolId)) backlog.add(schoolId);
  }

  scheduler.every('erasure', HOUR_MS, async () => {
    for (const { id } of db.all<{ id: string }>('SELECT id FROM schools'))
      await erase(id);
    emptyJournal(db);
  });
  scheduler.every('erasure backlog', 0, async () => {
    for (const schoolId of [...backlog]) await erase(schoolId);
  });
  return erase;
}
