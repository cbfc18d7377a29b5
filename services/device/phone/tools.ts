import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { startMetronome } from '../metronome';
import type { DeviceTools, Haptic } from '../types';
import { play } from './speaker';

const { ImpactFeedbackStyle: Impact, NotificationFeedbackType: Feedback } =
  Haptics;

const HAPTICS: Record<Haptic, () => Promise<void>> = {
  tick: () => Haptics.impactAsync(Impact.Heavy),
  success: () => Haptics.notificationAsync(Feedback.Success),
  error: () => Haptics.notificationAsync(Feedback.Error),
};

function haptic(kind: Haptic): void {
  HAPTICS[kind]().catch(console.warn);
}

export const phoneTools: DeviceTools = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  storage: AsyncStorage,
  newId: randomUUID,
  haptic,
  // A tablet has no dialer, which is why screens show the number as text too.
  dial: number => void openURL(`tel:${number}`).catch(console.warn),
  keepAwake() {
    const tag = randomUUID();
    const awake = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => awake.then(() => deactivateKeepAwake(tag)).catch(console.warn);
  },
  startBeat: onBeat =>
    startMetronome(() => {
      play('beat');
      haptic('tick');
      onBeat?.();
    }),
  async shareLink(url, message) {
    const { action } = await Share.share({ message: `${message}\n${url}` });
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },
  copy: async text => ((await setStringAsync(text)) ? 'copied' : 'dismissed'),
  async pickFile() {
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, read: () => file.bytes() };
  },
  async saveFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  printHtml: html =>
    printAsync({ html }).catch(error => {
      // iOS reports a closed print dialog as an error.
      if (error?.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
