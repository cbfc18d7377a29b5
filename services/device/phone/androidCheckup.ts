import { sendIntent } from 'expo-linking';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import type { DeviceProblem } from '@/contract/vocabulary';
import { problemsAmong } from '../problems';
import type { Checkup } from '../types';
import {
  CHANNELS,
  createChannels,
  inspectAlarmChannel,
} from './androidChannels';
import { obtainPermission } from './permission';

const openAppNotifications = (): Promise<void> =>
  notifee.openNotificationSettings();
const openAlarmChannel = (): Promise<void> =>
  notifee.openNotificationSettings(CHANNELS.alarm);

const REMEDIES: Record<DeviceProblem, () => Promise<void>> = {
  permission: () => obtainPermission(openAppNotifications),
  channelMuted: openAlarmChannel,
  soundBlocked: openAlarmChannel,
  batteryOptimised: () => notifee.openBatteryOptimizationSettings(),
  fullScreenBlocked: openAppNotifications,
  dndNotBypassed: () =>
    sendIntent('android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS'),
};

export const androidCheckup: Checkup = {
  openSystemSettings: () => void openAppNotifications(),
  async problems() {
    await createChannels();
    const { android } = await notifee.getNotificationSettings();
    return problemsAmong({
      ...(await inspectAlarmChannel()),
      batteryOptimised: await notifee.isBatteryOptimizationEnabled(),
      fullScreenBlocked:
        android.fullScreenIntent === AndroidNotificationSetting.DISABLED,
    });
  },
  async remedy(problem) {
    await REMEDIES[problem]();
    return true;
  },
};
