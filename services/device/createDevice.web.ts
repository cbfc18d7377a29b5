import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserCheckup } from './browser/checkup';
import { createBrowserRinger } from './browser/ringer';
import { createSpeaker } from './browser/speaker';
import { browserSurroundings } from './browser/surroundings';
import { createBrowserTools } from './browser/tools';
import type { Device } from './types';

export function createDevice(): Device {
  const speaker = createSpeaker();
  return {
    tools: createBrowserTools(speaker),
    // A browser has no secure store.
    vault: AsyncStorage,
    surroundings: browserSurroundings,
    ringer: createBrowserRinger(speaker),
    checkup: createBrowserCheckup(speaker),
  };
}
