import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import type { Release } from '../../store';
import { startMetronome } from '../metronome';
import type { DeviceTools, Haptic, ShareResult } from '../types';
import { pickFile, printHtml, saveFile } from './files';
import { vibrate, type Speaker } from './speaker';
import { browserSurroundings } from './surroundings';

const HAPTICS: Record<Haptic, number[]> = {
  tick: [30],
  success: [60, 60, 120],
  error: [150, 80, 150, 80, 150],
};

// `randomUUID` is missing over plain HTTP, and no SOS may fail for that.
function newId(): string {
  return Array.from(crypto.getRandomValues(new Uint32Array(4)), part =>
    part.toString(36)
  ).join('-');
}

function keepAwake(): Release {
  const request = (): Promise<WakeLockSentinel | undefined> | undefined =>
    navigator.wakeLock?.request().catch(() => undefined);
  let lock = request();
  // The browser lets go whenever the tab is hidden.
  const stopRenewing = browserSurroundings.onForeground(() => {
    lock = request();
  });
  return () => {
    stopRenewing();
    void lock?.then(held => held?.release());
  };
}

async function copy(text: string): Promise<ShareResult> {
  return (await setStringAsync(text)) ? 'copied' : 'dismissed';
}

async function shareLink(url: string, text: string): Promise<ShareResult> {
  if (!navigator.share) return copy(url);
  try {
    await navigator.share({ url, text });
    return 'shared';
  } catch (error) {
    const declined = error instanceof Error && error.name === 'AbortError';
    return declined ? 'dismissed' : copy(url);
  }
}

export function createBrowserTools(speaker: Speaker): DeviceTools {
  return {
    platform: 'web',
    storage: AsyncStorage,
    newId,
    dial: number => window.location.assign(`tel:${number}`),
    haptic: kind => vibrate(HAPTICS[kind]),
    keepAwake,
    startBeat: onBeat =>
      startMetronome(() => {
        speaker.play('beat');
        vibrate(HAPTICS.tick);
        onBeat?.();
      }),
    shareLink,
    copy,
    pickFile,
    saveFile,
    printHtml,
  };
}
