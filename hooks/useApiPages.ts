import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { ReplyOf } from '@/contract/api';
import type { LogFilter } from '@/contract/log';
import { toFailure, type ApiFailure } from './failure';
import { useApiCall } from './useApiCall';

type PagedKey = 'GET /log' | 'GET /changes' | 'GET /drills';

type RowOf<Key extends PagedKey> =
  ReplyOf<Key> extends { rows: (infer Row)[] } ? Row : never;

interface Pages<Row> {
  rows: Row[] | undefined;
  updatedAt: number;
  /** Set from the first failed attempt, while later ones are still made. */
  failure: ApiFailure | null;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

/** A list that the server gives a page at a time, newest first. */
export function useApiPages<Key extends PagedKey>(
  key: Key,
  query?: LogFilter
): Pages<RowOf<Key>> {
  const call = useApiCall();
  const {
    data,
    dataUpdatedAt,
    error,
    failureReason,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [key, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      call<PagedKey>(key, { query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const fault = failureReason ?? error;

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // Cancelling a refresh that is under way would lose what it brings.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    rows: useMemo(
      () => data?.pages.flatMap(page => page.rows as RowOf<Key>[]),
      [data]
    ),
    updatedAt: dataUpdatedAt,
    failure: fault && toFailure(fault),
    hasMore: hasNextPage,
    loadMore: () => void loadMore(),
    retry: useCallback(() => void refetch(), [refetch]),
  };
}
