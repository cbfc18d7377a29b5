import { createStore, type Store } from '../store';

export interface ServerClock {
  /** Server time minus this device's time, in milliseconds. */
  offset: Store<number>;
  now(): number;
  /** Like `now`, but never misled by a device clock that was just put forward. */
  earliest(): number;
  /** Takes in the time that the server gave to a request sent at `sentAt`. */
  learn(serverTime: string, sentAt: number): void;
}

export function createServerClock(): ServerClock {
  const offset = createStore(0);
  let steadyOffset = Infinity;
  const now = (): number => Date.now() + offset.get();

  return {
    offset,
    now,
    // The steady clock ignores the user, but stands still while a phone sleeps.
    earliest: () => Math.min(now(), performance.now() + steadyOffset),
    learn(serverTime, sentAt) {
      const stamp = Date.parse(serverTime);
      const least = stamp - Date.now();
      const most = stamp - sentAt;
      if (offset.get() < least || offset.get() > most) offset.set(least);
      steadyOffset = now() - performance.now();
    },
  };
}
