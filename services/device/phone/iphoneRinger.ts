import * as Notifications from 'expo-notifications';
import { AppState, Vibration } from 'react-native';
import { createTurns } from '../../turns';
import type { AlarmMessage, Message, Ringer } from '../types';
import { play, soundAlarm } from './speaker';
import { showOnlyWarningsInFront, warnLater } from './warning';

/**
 * An open app rings by itself, which passes the silent switch. Notifications
 * cover the few seconds between leaving the app and iOS suspending it.
 */
export function createIphoneRinger(): Ringer {
  const inTurn = createTurns();
  let inBackground = AppState.currentState === 'background';
  let ringing: AlarmMessage[] = [];

  function show(
    identifier: string,
    { title, body, emergencyId }: Message,
    sound: string
  ): void {
    const content = { title, body, sound, data: { emergencyId } };
    void inTurn(() =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { ...content, interruptionLevel: 'timeSensitive' },
        trigger: null,
      })
    );
  }

  function ring(alarms: AlarmMessage[]): void {
    for (const { key } of ringing) {
      void inTurn(() => Notifications.dismissNotificationAsync(key));
    }
    ringing = alarms;
    soundAlarm(alarms.length > 0 && !inBackground);
    if (inBackground) alarms.forEach(each => show(each.key, each, 'alarm.wav'));
  }

  function onAppState(state: string): void {
    if (state === 'inactive') return;
    inBackground = state === 'background';
    ring(ringing);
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
      showOnlyWarningsInFront();
      Notifications.addNotificationResponseReceivedListener(onTap);
      onTap(Notifications.getLastNotificationResponse());
      AppState.addEventListener('change', onAppState);
    },
    nudge(message) {
      if (inBackground) return show('nudge', message, 'nudge.wav');
      play('nudge');
      Vibration.vibrate();
    },
    warnLater,
  };
}
