import type { ApiClient } from '../api/client';
import { createStore, type Readable } from '../store';
import { createTimer } from '../timer';
import type { Signals } from './signals';

const GIVE_UP_AFTER = 30_000;
const RING_FOR = 30_000;

export type TestPhase = 'idle' | 'waiting' | 'ringing' | 'missed';

export interface TestAlarm {
  phase: Readable<TestPhase>;
  /** Ends before the `ringing` phase does, if nobody answers. */
  sounding: Readable<boolean>;
  start(): Promise<void>;
  answer(heard: boolean): Promise<void>;
}

export function createTestAlarm(
  api: ApiClient,
  signals: Signals,
  token: Readable<string | null>
): TestAlarm {
  const phase = createStore<TestPhase>('idle');
  const sounding = createStore(false);
  const timer = createTimer();

  function reset(): void {
    timer.clear();
    sounding.set(false);
    phase.set('idle');
  }

  token.subscribe(reset);
  signals.tests.subscribe(() => {
    phase.set('ringing');
    sounding.set(true);
    timer.set(RING_FOR, () => sounding.set(false));
  });

  return {
    phase,
    sounding,
    async start() {
      await api.call('POST /devices/test', {});
      reset();
      phase.set('waiting');
      timer.set(GIVE_UP_AFTER, () => phase.set('missed'));
    },
    async answer(heard) {
      // First, so that an unreachable server cannot keep the question up.
      reset();
      await api.call('PUT /devices/test', { body: { heard } });
    },
  };
}
