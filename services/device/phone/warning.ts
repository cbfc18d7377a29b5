import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createTurns } from '../../turns';
import type { Warning } from '../types';
import { CHANNELS } from './androidChannels';

const WARNING = 'warning';
const inTurn = createTurns();

/** The open app shows all else itself, and a late push must not sound. */
export function showOnlyWarningsInFront(): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const shown = request.identifier === WARNING;
      return {
        shouldShowBanner: shown,
        shouldShowList: shown,
        shouldPlaySound: shown,
        shouldSetBadge: false,
      };
    },
  });
}

/** The system keeps the time, so it also warns of an app that it has stopped. */
export function warnLater(warning: Warning | null): void {
  void inTurn(async () => {
    await Notifications.dismissNotificationAsync(WARNING);
    if (!warning)
      return Notifications.cancelScheduledNotificationAsync(WARNING);
    const { title, body, delay } = warning;
    return Notifications.scheduleNotificationAsync({
      identifier: WARNING,
      // On an iPhone it follows every visit to the app, so it stays quiet.
      content: { title, body, sound: Platform.OS === 'android' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: delay / 1000,
        channelId: CHANNELS.warning,
      },
    });
  });
}
