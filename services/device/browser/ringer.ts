import type { Release } from '../../store';
import { createTimer } from '../../timer';
import { VIBRATION } from '../sounds';
import type { Ringer } from '../types';
import { createSystemNotifications } from './notifications';
import { vibrate, type Speaker } from './speaker';

const FLASH_EVERY = 1_000;

function flashTitle(text: string): Release {
  const faces = [`🔴 ${text}`, `⚪ ${text}`];
  let original = document.title;
  // Navigation may set a title of its own meanwhile.
  function show(title?: string): void {
    if (!faces.includes(document.title)) original = document.title;
    document.title = title ?? original;
  }
  function flash(): void {
    const lit = document.title !== faces[0];
    show(faces[lit ? 0 : 1]);
    if (lit) vibrate(VIBRATION);
  }
  flash();
  const ticker = setInterval(flash, FLASH_EVERY);
  return () => {
    clearInterval(ticker);
    vibrate([]);
    show();
  };
}

/** A browser does not freeze a background tab that holds a Web Lock. */
function holdLock(): Release {
  let release = (): void => {};
  const held = new Promise<void>(resolve => (release = resolve));
  void navigator.locks?.request('aidbell', { mode: 'shared' }, () => held);
  return release;
}

export function createBrowserRinger(speaker: Speaker): Ringer {
  const notifications = createSystemNotifications();
  const countdown = createTimer();
  let stopSound: Release | undefined;
  let stopFlashing: Release | undefined;
  let releaseLock: Release | undefined;

  return {
    prepare: (_, respond) => notifications.onResponse(respond),
    ring(alarms) {
      const [first] = alarms;
      stopSound?.();
      stopSound = first && speaker.play('alarm', { loop: true });
      stopFlashing?.();
      stopFlashing = first && flashTitle(first.title);
      notifications.show('alarm', alarms);
    },
    nudge(message) {
      speaker.play('nudge');
      vibrate(VIBRATION);
      notifications.show('nudge', [message]);
    },
    warnLater(warning) {
      countdown.clear();
      notifications.show('warning', []);
      if (!warning) return;
      countdown.set(warning.delay, () =>
        notifications.show('warning', [warning])
      );
    },
    standBy(message) {
      releaseLock?.();
      releaseLock = message ? holdLock() : undefined;
    },
  };
}
