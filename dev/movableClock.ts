import type { Clock } from '@/server/ports';

type Instant = number | string | Date;

export interface MovableClock extends Clock {
  set(instant: Instant): void;
  advance(ms: number): void;
}

interface ClockOptions {
  start?: Instant;
  /** A frozen clock moves only when told to. Otherwise time runs on. */
  frozen?: boolean;
}

export function createMovableClock({
  start = Date.now(),
  frozen = false,
}: ClockOptions = {}): MovableClock {
  const base = frozen ? (): number => 0 : Date.now;
  let offset = 0;

  function set(instant: Instant): void {
    const target = new Date(instant).getTime();
    if (Number.isNaN(target)) throw new RangeError(`Not a time: ${instant}`);
    offset = target - base();
  }

  set(start);
  return {
    now: () => base() + offset,
    set,
    advance(ms) {
      offset += ms;
    },
  };
}
