import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { LOG_PAGE_SIZE, type LogRow } from '@/contract/log';
import { LANGUAGES, type Language } from '@/contract/vocabulary';
import { recordChange } from '../changeLog/recordChange';
import type { ServerContext } from '../context';
import { iso } from '../database/instants';
import type { Api } from '../http/api';
import { csvChunks } from './csv';
import {
  readEntries,
  searchFor,
  secondsTo,
  walkEntries,
  type Entry,
  type Position,
} from './entries';

function toRow(entry: Entry): LogRow {
  return {
    id: entry.id,
    siteId: entry.siteId,
    siteName: entry.siteName,
    level: entry.level,
    status: entry.status,
    drill: entry.drill,
    handlerId: entry.handlerId,
    handlerName: entry.handlerName,
    outcome: entry.outcome,
    createdAt: iso(entry.createdAt),
    closedAt: iso(entry.closedAt),
    durationSeconds: secondsTo(entry, entry.closedAt),
  };
}

function toCursor({ createdAt, seq }: Position): string {
  return `${createdAt}-${seq}`;
}

function fromCursor(cursor: string): Position {
  const [createdAt, seq] = cursor.split('-').map(Number);
  return { createdAt, seq };
}

function unlessAbandoned(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function logRoutes(api: Api, ctx: ServerContext): void {
  api.on('GET /log', ({ member, query }) => {
    const found = readEntries(
      ctx.db,
      searchFor(ctx, member, query),
      LOG_PAGE_SIZE + 1,
      query.cursor ? fromCursor(query.cursor) : undefined
    );
    return {
      rows: found.slice(0, LOG_PAGE_SIZE).map(toRow),
      nextCursor:
        found.length > LOG_PAGE_SIZE
          ? toCursor(found[LOG_PAGE_SIZE - 1])
          : null,
    };
  });

  api.on('GET /log.csv', async ({ member, query, response }) => {
    const search = searchFor(ctx, member, query);
    const language =
      query.language ??
      ((response.req.acceptsLanguages(...LANGUAGES) || 'en') as Language);

    const { from = '', to = '' } = query;
    // Recorded first, since a download that is cut short has still taken data.
    recordChange(ctx, member, 'logExported', {
      values: from || to ? [from, to] : [],
    });

    // Lets in whatever arrived during that commit.
    await pause(1);
    response.attachment('aidbell-log.csv');
    await pipeline(
      Readable.from(
        csvChunks(walkEntries(ctx.db, search), language, search.timeZone)
      ),
      response
    ).catch(unlessAbandoned);
  });
}
