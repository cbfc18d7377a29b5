import { openSettings } from 'expo-linking';
import { getPermissionsAsync } from 'expo-notifications';
import { problemsAmong } from '../problems';
import type { Checkup } from '../types';
import { obtainPermission } from './permission';

export const iphoneCheckup: Checkup = {
  openSystemSettings: () => void openSettings(),
  async problems() {
    const { status, ios } = await getPermissionsAsync();
    return problemsAmong({
      permission: status !== 'granted',
      channelMuted: status === 'granted' && !ios?.allowsSound,
    });
  },
  async remedy() {
    await obtainPermission(openSettings);
    return true;
  },
};
