import { QueryClient } from '@tanstack/react-query';
import type { Topic } from '@/contract/events';
import type { ApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/createServices';
import type { Release } from '@/services/store';
import { createTimer } from '@/services/timer';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
  }
}

const GATHER_FOR = 250;

export function createQueryClient(): QueryClient {
  // By default, a command given offline would be held and sent later.
  const atOnceOrNever = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...atOnceOrNever, refetchOnWindowFocus: false },
      mutations: { ...atOnceOrNever, gcTime: 0 },
    },
  });
}

/** Refetches open queries after a burst of changes, and drops all at sign-out. */
export function keepQueriesFresh(
  client: QueryClient,
  { outdated, profile }: Services
): Release {
  const timer = createTimer();
  let gathered: Topic[] = [];
  let memberId = profile.member()?.id;

  function refetch(): void {
    // Devices come and go all day, which matters to Readiness alone.
    const onlyReadiness = gathered.every(topic => topic === 'readiness');
    gathered = [];
    void client.invalidateQueries({
      predicate: ({ queryKey }) =>
        !onlyReadiness || String(queryKey[0]).startsWith('GET /readiness'),
    });
  }

  const releases = [
    timer.clear,
    () => client.clear(),
    outdated.subscribe(topics => {
      if (gathered.length === 0) timer.set(GATHER_FOR, refetch);
      gathered.push(...topics);
    }),
    profile.me.subscribe(me => {
      if (memberId && me?.member?.id !== memberId) client.clear();
      memberId = me?.member?.id;
    }),
  ];
  return () => releases.forEach(release => release());
}
