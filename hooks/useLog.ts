import { useEffect, useMemo } from 'react';
import type { LogFilter, LogRow } from '@/contract/log';
import type { ApiFailure } from './failure';
import { useApiPages } from './useApiPages';
import { useFormat } from './useFormat';
import { useLinkState } from './useLinkState';
import { useMe } from './useMe';
import { useUserValue } from './useUserValue';

const SAVED_ROWS = 200;

/** The newest rows of the unfiltered Log, kept on the device. */
interface SavedLog {
  rows: LogRow[];
  loadedAt: number;
  asAdmin: boolean;
}

export interface Log {
  rows: LogRow[] | undefined;
  /** When the rows were loaded, if the server cannot confirm them now. */
  staleSince: number | undefined;
  filtered: boolean;
  failure: ApiFailure | null;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

function matches(row: LogRow, day: string, filter: LogFilter): boolean {
  const {
    siteId = row.siteId,
    level = row.level,
    status = row.status,
    from = day,
    to = day,
  } = filter;
  return (
    row.siteId === siteId &&
    row.level === level &&
    row.status === status &&
    from <= day &&
    day <= to
  );
}

export function useLog(filter: LogFilter): Log {
  const { isAdmin } = useMe().member;
  const format = useFormat();
  const { link, hasNetwork } = useLinkState();
  const [stored, save, storageRead] = useUserValue<SavedLog>('log');
  const pages = useApiPages('GET /log', filter);
  const { rows, updatedAt, failure, retry } = pages;

  const filtered = Object.values(filter).some(Boolean);
  const saved = stored?.asAdmin && !isAdmin ? undefined : stored;
  const unconfirmed = failure !== null || !hasNetwork;

  useEffect(() => {
    if (!rows || filtered) return;
    save({
      rows: rows.slice(0, SAVED_ROWS),
      loadedAt: updatedAt,
      asAdmin: isAdmin,
    });
  }, [rows, updatedAt, filtered, isAdmin, save]);

  // A lost link brings no more news, so find out whether the server answers.
  useEffect(() => {
    if (link === 'reconnecting') retry();
  }, [link, retry]);

  const savedRows = useMemo(
    () =>
      !rows && unconfirmed
        ? saved?.rows.filter(row =>
            matches(row, format.day(row.createdAt), filter)
          )
        : undefined,
    [rows, unconfirmed, saved, format, filter]
  );

  const loadedAt = rows ? updatedAt : saved?.loadedAt;
  return {
    rows: rows ?? savedRows,
    staleSince: unconfirmed ? loadedAt : undefined,
    filtered,
    failure: storageRead ? failure : null,
    hasMore: pages.hasMore && !unconfirmed,
    loadMore: pages.loadMore,
    retry,
  };
}
