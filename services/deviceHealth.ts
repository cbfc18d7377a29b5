import type { DeviceProblem } from '@/contract/vocabulary';
import type { ApiClient } from './api/client';
import type { Device } from './device/types';
import type { Profile } from './session/profile';
import { createStore, onChange, type Readable } from './store';
import { createTimer } from './timer';
import { createTurns } from './turns';

const RETRY_DELAY = 5_000;

/** Registers this device, and keeps the server told what would silence it. */
export interface DeviceHealth {
  /** Null until the first check. */
  problems: Readable<DeviceProblem[] | null>;
  check(): Promise<void>;
  remedy(problem: DeviceProblem): Promise<boolean>;
}

export function createDeviceHealth(
  api: ApiClient,
  profile: Profile,
  { checkup, tools }: Device
): DeviceHealth {
  const problems = createStore<DeviceProblem[] | null>(null);
  const retry = createTimer();
  const inTurn = createTurns();
  let reportWaiting = false;

  async function send(): Promise<void> {
    reportWaiting = false;
    const found = problems.get();
    if (!found || !profile.member()) return;
    const body = { platform: tools.platform, problems: found };
    await api.call('POST /devices', { body }).catch(() => {
      if (profile.member()) retry.set(RETRY_DELAY, report);
    });
  }

  // One at a time, so that an older report never lands last.
  function report(): void {
    retry.clear();
    if (reportWaiting) return;
    reportWaiting = true;
    void inTurn(send);
  }

  async function check(): Promise<void> {
    // A device that cannot say whether it may ring must not count as ready.
    const unknown = (): DeviceProblem[] => ['permission'];
    problems.set(await checkup.problems().catch(unknown));
    report();
  }

  onChange([profile.me], () => profile.member()?.id, report);

  return {
    problems,
    check,
    async remedy(problem) {
      const handled = await checkup.remedy(problem).catch(() => false);
      await check();
      return handled;
    },
  };
}
