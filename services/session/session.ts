import { TIMING } from '@/contract/limits';
import type { Language } from '@/contract/vocabulary';
import type { ApiClient } from '../api/client';
import { toFailure } from '../api/failure';
import type { TextStorage } from '../device/types';
import { createStore, type Readable, type Store } from '../store';
import { createTurns } from '../turns';
import type { UserValues } from './userValues';

const TOKEN = 'aidbell.token';
/** A session signed out of while offline, which the server has yet to end. */
const RETIRED_TOKEN = 'aidbell.retiredToken';
const READ_TRIES = 4;
const READ_PAUSE = 300;

export type SessionStatus = 'loading' | 'signedOut' | 'signedIn';

export interface Session {
  status: Readable<SessionStatus>;
  /** Takes up the stored session, unless one is already in use. */
  restore(): Promise<void>;
  requestCode(email: string, language?: Language): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** Drops a session that the server has ended. */
  forget(token: string): Promise<void>;
}

export function createSession(
  api: ApiClient,
  token: Store<string | null>,
  vault: TextStorage,
  values: UserValues
): Session {
  const status = createStore<SessionStatus>('loading');
  const deadline = TIMING.signInDeadline;

  const inTurn = createTurns();

  // A busy or locked keychain refuses reads. Nothing is deleted on that account.
  async function stored(
    key: string,
    tries = READ_TRIES
  ): Promise<string | null> {
    try {
      return await vault.getItem(key);
    } catch {
      if (tries === 1) return null;
      await new Promise(resolve => setTimeout(resolve, READ_PAUSE));
      return stored(key, tries - 1);
    }
  }

  function adopt(next: string | null): void {
    token.set(next);
    status.set(next ? 'signedIn' : 'signedOut');
  }

  async function forget(ended: string): Promise<void> {
    if (ended !== token.get()) return;
    adopt(null);
    await inTurn(async () => {
      const latest = await stored(TOKEN);
      // Another tab of this browser may have signed in anew.
      if (latest && latest !== ended) return adopt(latest);
      await Promise.all([vault.removeItem(TOKEN), values.clear()]);
    });
  }

  async function revoke(retired: string): Promise<void> {
    const ended = await api
      .call('DELETE /auth/session', { token: retired })
      .then(() => true)
      .catch(error => toFailure(error).code === 'unauthorised');
    await Promise.allSettled([
      ended
        ? vault.removeItem(RETIRED_TOKEN)
        : vault.setItem(RETIRED_TOKEN, retired),
    ]);
  }

  async function signOut(): Promise<void> {
    const current = token.get();
    if (current) await Promise.all([forget(current), revoke(current)]);
  }

  api.refusedTokens.subscribe(forget);

  return {
    status,
    forget,
    signOut,
    async restore() {
      await inTurn(async () => adopt(token.get() ?? (await stored(TOKEN))));
      const retired = await stored(RETIRED_TOKEN);
      if (retired) void revoke(retired);
    },
    async requestCode(email, language) {
      const body = { email, language };
      await api.call('POST /auth/codes', { body, deadline });
    },
    async signIn(email, code) {
      const body = { email, code };
      const reply = await api.call('POST /auth/session', { body, deadline });
      await signOut();
      await values.clear();
      await inTurn(() => vault.setItem(TOKEN, reply.token));
      adopt(reply.token);
    },
  };
}
