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

const CHUNK_SIZE = 20;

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
      await nextTurn();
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

function schoolCutOff({ db, clock }: ServerContext, schoolId: string): number {
  const { retentionMonths } = db.get<{ retentionMonths: number }>(
    'SELECT retentionMonths FROM schools WHERE id = ?',
    schoolId
  )!;
  return cutOff(clock.now(), retentionMonths);
}

export async function eraseExpired(
  ctx: ServerContext,
  schoolId: string
): Promise<void> {
  const { db } = ctx;
  const before = schoolCutOff(ctx, schoolId);
  let count = 0;

  for await (const chunk of expired(db, schoolId, before)) {
    const lengthenedMeanwhile = schoolCutOff(ctx, schoolId) < before;
    if (lengthenedMeanwhile) break;
    db.transaction(() => {
      for (const { id, holdsText } of chunk) {
        if (holdsText && eraseText(db, id)) count++;
        db.run(
          'UPDATE emergencies SET erased = 1 WHERE id = ? AND closedAt IS NOT NULL',
          id
        );
      }
    });
    // Emptied as it goes, the journal never grows enough to hold up an alarm.
    await nextTurn();
    emptyJournal(db);
  }

  if (!count) return;
  recordChange(ctx, { id: null, schoolId }, 'textErased', { count });
  announceRemoval(ctx, schoolId);
}

export async function sweep(ctx: ServerContext): Promise<void> {
  for (const { id } of ctx.db.all<{ id: string }>('SELECT id FROM schools')) {
    await eraseExpired(ctx, id);
  }
  emptyJournal(ctx.db);
}
