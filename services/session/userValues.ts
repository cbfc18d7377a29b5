import type { ListableStorage } from '../device/types';
import { createStore, type Readable } from '../store';
import { createTurns } from '../turns';

const PREFIX = 'aidbell.user.';

/** What this device remembers for whoever is signed in. All of it is a cache. */
export interface UserValues {
  /** Has a name once it is loaded, even if nothing was stored under it. */
  loaded: Readable<Record<string, unknown>>;
  read<Value>(name: string): Promise<Value | undefined>;
  write(name: string, value: unknown): void;
  clear(): Promise<void>;
}

export function createUserValues(
  storage: ListableStorage,
  token: Readable<string | null>
): UserValues {
  const loaded = createStore<Record<string, unknown>>({});
  // So that nothing is read or written halfway through a clearing.
  const inTurn = createTurns();

  function remember(name: string, value: unknown): void {
    loaded.set({ ...loaded.get(), [name]: value ?? undefined });
  }

  async function load(name: string): Promise<void> {
    const stored: unknown = await storage
      .getItem(PREFIX + name)
      .then(text => JSON.parse(text ?? 'null'))
      .catch(() => null);
    if (!(name in loaded.get())) remember(name, stored);
  }

  async function wipe(): Promise<void> {
    loaded.set({});
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(PREFIX)) await storage.removeItem(key);
    }
  }

  return {
    loaded,
    async read<Value>(name: string) {
      await inTurn(() => load(name));
      return loaded.get()[name] as Value | undefined;
    },
    write(name, value) {
      if (!token.get()) return;
      remember(name, value);
      const text = JSON.stringify(value ?? null);
      void inTurn(() => storage.setItem(PREFIX + name, text));
    },
    clear: () => inTurn(wipe),
  };
}
