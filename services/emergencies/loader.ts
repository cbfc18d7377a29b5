import type { EndpointKey, ReplyOf } from '@/contract/api';
import type { Emergency } from '@/contract/emergency';
import type { ApiClient, CallInput } from '../api/client';
import { toFailure, type ApiFailure } from '../api/failure';
import type { Profile } from '../session/profile';
import { createStore, onChange, type Readable } from '../store';
import { createTimer } from '../timer';
import type { Board } from './board';

const RETRY_DELAY = 3_000;
/** Short, since someone in a hurry waits to learn that they must try again. */
const DEADLINE = 6_000;

/** The calls that answer with the emergency's new state, or with nothing. */
export type RescueKey = {
  [Key in EndpointKey]: Key extends `${string} /emergencies/:id${string}`
    ? ReplyOf<Key> extends Emergency | void
      ? Key
      : never
    : never;
}[EndpointKey];

/** Fills the board by REST. */
export interface Loader {
  /** A new object each time the active emergencies were asked for. */
  state: Readable<{ loaded: boolean; failure: ApiFailure | null }>;
  /** Catches up on the active emergencies, and keeps trying until it has. */
  sync(): Promise<void>;
  call<Key extends RescueKey>(
    key: Key,
    input: CallInput<Key>
  ): Promise<ReplyOf<Key>>;
}

export function createLoader(
  api: ApiClient,
  board: Board,
  profile: Profile
): Loader {
  const unloaded = { loaded: false, failure: null as ApiFailure | null };
  const state = createStore(unloaded);
  const retry = createTimer();
  const memberId = (): string | undefined => profile.member()?.id;

  async function sync(): Promise<void> {
    const asker = memberId();
    if (!asker) return;
    // One that starts while the answer is on its way is rightly missing from it.
    const before = board.active.get().map(({ id }) => id);
    try {
      const { rows } = await api.call('GET /emergencies', {});
      if (asker !== memberId()) return;
      board.markOver(before.filter(id => !rows.some(row => row.id === id)));
      rows.forEach(board.takeWhole);
      state.set({ loaded: true, failure: null });
    } catch (error) {
      if (asker !== memberId()) return;
      state.set({ ...state.get(), failure: toFailure(error) });
      retry.set(RETRY_DELAY, sync);
    }
  }

  onChange([profile.me], memberId, () => {
    retry.clear();
    board.clear();
    state.set(unloaded);
  });
  onChange(
    [profile.me],
    () => [memberId(), profile.member()?.isAdmin, profile.member()?.isNew],
    sync
  );

  return {
    state,
    sync,
    async call(key, input) {
      const asker = memberId();
      const take = (emergency: Emergency | void): void => {
        if (emergency && asker === memberId()) board.takeWhole(emergency);
      };
      try {
        const reply = await api.call(key, { ...input, deadline: DEADLINE });
        take(reply as Emergency | void);
        return reply;
      } catch (error) {
        take(toFailure(error).emergency);
        throw error;
      }
    },
  };
}
