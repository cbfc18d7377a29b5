import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';
import { createTurns } from '../../turns';
import type { AlarmMessage, Message, Ringer } from '../types';
import { play, soundAlarm } from './speaker';

const A_MINUTE_LATER: Notifications.NotificationTriggerInput = {
  type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
  seconds: 60,
};

/**
 * An open app rings by itself, which passes the silent switch. Notifications
 * cover the few seconds between leaving the app and iOS suspending it.
 */
export function createIphoneRinger(): Ringer {
  const inTurn = createTurns();
  let inBackground = AppState.currentState === 'background';
  let ringing: AlarmMessage[] = [];
  let whenSuspended: Message | null = null;

  function show(
    identifier: string,
    { title, body, emergencyId }: Message,
    sound: string | boolean,
    trigger: Notifications.NotificationTriggerInput = null
  ): void {
    const content = { title, body, sound, data: { emergencyId } };
    void inTurn(() =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...content, interruptionLevel: 'timeSensitive' },
        trigger,
      })
    );
  }

  function withdraw(identifier: string): void {
    void inTurn(async () => {
      await Notifications.cancelScheduledNotificationAsync(identifier);
      await Notifications.dismissNotificationAsync(identifier);
    });
  }

  function ring(alarms: AlarmMessage[]): void {
    ringing.forEach(({ key }) => withdraw(key));
    ringing = alarms;
    soundAlarm(alarms.length > 0 && !inBackground);
    if (inBackground) alarms.forEach(each => show(each.key, each, 'alarm.wav'));
  }

  function onAppState(state: string): void {
    if (state === 'inactive') return;
    inBackground = state === 'background';
    ring(ringing);
    withdraw('suspended');
    // No timer runs in a suspended app, so the system keeps this one.
    if (inBackground && whenSuspended) {
      show('suspended', whenSuspended, false, A_MINUTE_LATER);
    }
  }

  return {
    ring,
    prepare(_, respond) {
      function onTap(tap: Notifications.NotificationResponse | null): void {
        const emergencyId = tap?.notification.request.content.data?.emergencyId;
        if (typeof emergencyId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        void respond({ emergencyId, action: 'open' });
      }
      Notifications.setNotificationHandler({
        // The open app shows all else itself, and a late push must not sound.
        async handleNotification({ request }) {
          const shown = request.identifier === 'warning';
          return {
            shouldShowBanner: shown,
            shouldShowList: shown,
            shouldPlaySound: shown,
            shouldSetBadge: false,
          };
        },
      });
      Notifications.addNotificationResponseReceivedListener(onTap);
      onTap(Notifications.getLastNotificationResponse());
      AppState.addEventListener('change', onAppState);
      withdraw('suspended');
    },
    nudge(message) {
      if (inBackground) return show('nudge', message, 'nudge.wav');
      play('nudge');
      Vibration.vibrate();
    },
    warn: message =>
      message ? show('warning', message, 'nudge.wav') : withdraw('warning'),
    standBy(message) {
      whenSuspended = message;
    },
  };
}
