import type { Release } from '../store';
import { createTimer } from '../timer';

const INTERVAL = 60_000 / 110;

/** Beats 110 times a minute. Counting from the start keeps late timers from adding up. */
export function startMetronome(beat: () => void): Release {
  const timer = createTimer();
  const start = performance.now();
  function tick(): void {
    const elapsed = performance.now() - start;
    timer.set((Math.round(elapsed / INTERVAL) + 1) * INTERVAL - elapsed, tick);
    beat();
  }
  tick();
  return timer.clear;
}
