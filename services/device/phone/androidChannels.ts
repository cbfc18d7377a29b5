import * as Notifications from 'expo-notifications';
import { VIBRATION } from '../sounds';
import type { ChannelNames } from '../types';

/** Android freezes a channel's settings, so changing them takes a new id. */
export const CHANNELS = {
  alarm: 'alarm-1',
  nudge: 'nudge-1',
  warning: 'warning-1',
  standby: 'standby-1',
} as const;

let names: ChannelNames | undefined;

function loud(
  name: string,
  sound: string
): Notifications.NotificationChannelInput {
  return {
    name,
    sound,
    importance: Notifications.AndroidImportance.MAX,
    // The alarm stream sounds even when the ringer is off.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, ...VIBRATION],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    bypassDnd: true,
  };
}

/** Safe to repeat, and `bypassDnd` only takes once the user has allowed it. */
export async function createChannels(given = names): Promise<void> {
  names = given;
  if (!given) return;
  const create = Notifications.setNotificationChannelAsync;
  await Promise.all([
    create(CHANNELS.alarm, loud(given.alarm, 'alarm.wav')),
    create(CHANNELS.nudge, loud(given.nudge, 'nudge.wav')),
    // Wi-Fi that drops at night must not wake anyone as an alarm would.
    create(CHANNELS.warning, {
      name: given.warning,
      importance: Notifications.AndroidImportance.HIGH,
    }),
    create(CHANNELS.standby, {
      name: given.standby,
      importance: Notifications.AndroidImportance.LOW,
      showBadge: false,
    }),
  ]);
}

interface ChannelProblems {
  permission: boolean;
  channelMuted: boolean;
  dndNotBypassed: boolean;
}

export async function inspectAlarmChannel(): Promise<ChannelProblems> {
  const [{ status }, channel] = await Promise.all([
    Notifications.getPermissionsAsync(),
    Notifications.getNotificationChannelAsync(CHANNELS.alarm),
  ]);
  return {
    permission: status !== 'granted',
    channelMuted:
      !channel?.sound ||
      channel.importance < Notifications.AndroidImportance.HIGH,
    dndNotBypassed: !channel?.bypassDnd,
  };
}
