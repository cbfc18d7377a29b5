import { randomUUID } from 'node:crypto';
import { createChannel } from '@/services/store';

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** A device that records what it is asked. With a token, it is signed in. */
export function createFakeDevice({ platform = 'android', token } = {}) {
  const network = createChannel();
  const foreground = createChannel();
  const device = {
    problems: [],
    /** The alarms that ring now. */
    ringing: [],
    setNetwork: network.emit,
    comeToFront: foreground.emit,
    /** Presses a notification: `respond({ emergencyId, action })`. */
    respond: undefined,

    vault: memoryStorage(),
    surroundings: {
      onNetwork: network.subscribe,
      onForeground: foreground.subscribe,
    },
    ringer: {
      prepare: (_, respond) => (device.respond = respond),
      ring: jest.fn(alarms => (device.ringing = alarms)),
      nudge: jest.fn(),
      warnLater: jest.fn(),
      standBy: jest.fn(),
    },
    checkup: {
      problems: async () => device.problems,
      remedy: jest.fn(async () => true),
      openSystemSettings: jest.fn(),
    },
    tools: {
      platform,
      storage: memoryStorage(),
      newId: () => randomUUID(),
      dial: jest.fn(),
      haptic: jest.fn(),
      keepAwake: jest.fn(() => jest.fn()),
      startBeat: jest.fn(() => jest.fn()),
      shareLink: jest.fn(async () => 'shared'),
      copy: jest.fn(async () => 'copied'),
      pickFile: jest.fn(async () => null),
      saveFile: jest.fn(async () => {}),
      printHtml: jest.fn(async () => {}),
    },
  };
  if (token) device.vault.items.set('aidbell.token', token);
  return device;
}
