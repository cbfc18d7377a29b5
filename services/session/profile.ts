import type { Me } from '@/contract/account';
import type { Member } from '@/contract/member';
import type { ApiClient } from '../api/client';
import { toFailure, type ApiFailure } from '../api/failure';
import type { ServerClock } from '../api/serverClock';
import { createStore, type Readable } from '../store';
import { createTimer } from '../timer';
import type { UserValues } from './userValues';

const RETRY_DELAY = 5_000;
const LEAST_DELAY = 1_000;

interface Cached {
  me: Me;
  clockOffset: number;
}

/** Who is signed in, kept on the device so that Home works offline. */
export interface Profile {
  me: Readable<Me | null>;
  failure: Readable<ApiFailure | null>;
  member(): Member | null;
  /** Never rejects: a failure is in `failure`. */
  refresh(): Promise<void>;
}

export function createProfile(
  api: ApiClient,
  token: Readable<string | null>,
  clock: ServerClock,
  values: UserValues
): Profile {
  const me = createStore<Me | null>(null);
  const failure = createStore<ApiFailure | null>(null);
  const nextRefresh = createTimer();
  let asked = 0;
  let answered = 0;

  function refreshWhenDutyChanges({ duty, member }: Me): void {
    const changes = [duty.changesAt, member?.doNotDisturbUntil].flatMap(at =>
      at ? Date.parse(at) - clock.now() : []
    );
    if (changes.length === 0) return nextRefresh.clear();
    nextRefresh.set(Math.max(Math.min(...changes), LEAST_DELAY), refresh);
  }

  async function refresh(): Promise<void> {
    if (!token.get()) return;
    const turn = ++asked;
    try {
      const fresh = await api.call('GET /me', {});
      const before = me.get()?.member;
      if (turn > answered && before && before.id !== fresh.member?.id) {
        await values.clear();
      }
      if (turn <= answered) return;
      answered = turn;
      failure.set(null);
      me.set(fresh);
      values.write('me', { me: fresh, clockOffset: clock.offset.get() });
      refreshWhenDutyChanges(fresh);
    } catch (error) {
      if (turn <= answered) return;
      failure.set(toFailure(error));
      nextRefresh.set(RETRY_DELAY, refresh);
    }
  }

  token.subscribe(async current => {
    answered = asked;
    nextRefresh.clear();
    failure.set(null);
    me.set(null);
    if (!current) return;
    void refresh();
    const cached = await values.read<Cached>('me');
    if (!cached || me.get() || token.get() !== current) return;
    clock.offset.set(cached.clockOffset);
    me.set(cached.me);
  });

  return { me, failure, refresh, member: () => me.get()?.member ?? null };
}
