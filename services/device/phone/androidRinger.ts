import { AppState } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { wakefulness } from '@/modules/wakefulness';
import { createTimer } from '../../timer';
import { createTurns } from '../../turns';
import type { AlarmMessage, Message, Ringer } from '../types';
import {
  CHANNELS,
  createChannels,
  inspectAlarmChannel,
} from './androidChannels';
import { soundAlarm } from './speaker';
import { showOnlyWarningsInFront, warnLater } from './warning';

/** Opening the notification shade stops a looping sound; posting restarts it. */
const RING_AGAIN_EVERY = 10_000;
/** Ends an alarm that a killed app can no longer stop. */
const ALARM_LIFETIME = 120_000;

function display(
  id: string,
  { title, body, emergencyId }: Message,
  android: NotificationAndroid
): Promise<string> {
  return notifee.displayNotification({
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: emergencyId ? { emergencyId } : {},
    android: {
      smallIcon: 'notification_icon',
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'open', launchActivity: 'default' },
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
      }),
      ...android,
    },
  });
}

// The library reads a notification's text as HTML.
function asHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function displayAlarm(alarm: AlarmMessage): Promise<string> {
  return display(alarm.key, alarm, {
    channelId: CHANNELS.alarm,
    category: AndroidCategory.ALARM,
    // Android 7 has no channels, and takes these two instead.
    importance: AndroidImportance.HIGH,
    sound: 'alarm',
    loopSound: true,
    ongoing: true,
    autoCancel: false,
    lightUpScreen: true,
    timeoutAfter: ALARM_LIFETIME,
    fullScreenAction: { id: 'fullScreen', launchActivity: 'default' },
    // Launching nothing lets these work without unlocking the phone.
    actions: alarm.actions.map(({ id, title }) => ({
      title,
      pressAction: { id },
    })),
  });
}

async function cancelAlarmsExcept(alarms: AlarmMessage[]): Promise<void> {
  for (const {
    id,
    notification,
  } of await notifee.getDisplayedNotifications()) {
    const isAlarm = notification.android?.channelId === CHANNELS.alarm;
    if (id && isAlarm && !alarms.some(({ key }) => key === id)) {
      await notifee.cancelNotification(id);
    }
  }
}

export function createAndroidRinger(): Ringer {
  const inTurn = createTurns();
  const again = createTimer();
  let standby: Message | null = null;

  function ring(alarms: AlarmMessage[]): void {
    const ringing = alarms.length > 0;
    if (ringing) again.set(RING_AGAIN_EVERY, () => ring(alarms));
    else again.clear();
    void inTurn(() => wakefulness().showOverLockScreen(ringing));
    void inTurn(() => cancelAlarmsExcept(alarms));
    void inTurn(async () => {
      let channelSounds = false;
      try {
        await Promise.all(alarms.map(displayAlarm));
        const { permission, channelMuted } = await inspectAlarmChannel();
        channelSounds = !permission && !channelMuted;
      } finally {
        soundAlarm(ringing && !channelSounds);
      }
    });
  }

  function applyStandby(): Promise<unknown> {
    if (!standby) return notifee.stopForegroundService();
    return display('standby', standby, {
      channelId: CHANNELS.standby,
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
    });
  }

  return {
    ring,
    prepare(names, respond) {
      async function onPress(press: Event['detail'] | null): Promise<void> {
        const emergencyId = press?.notification?.data?.emergencyId;
        const id = press?.pressAction?.id;
        const action = id === 'accept' || id === 'decline' ? id : 'open';
        if (typeof emergencyId === 'string' && id === action) {
          await respond({ emergencyId, action });
        }
      }
      async function onEvent({ type, detail }: Event): Promise<void> {
        if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
          await onPress(detail);
        }
      }
      // Timers, and so reconnects, run in the background only while a task is pending.
      notifee.registerForegroundService(() => new Promise(() => {}));
      showOnlyWarningsInFront();
      notifee.onBackgroundEvent(onEvent);
      notifee.onForegroundEvent(onEvent);
      void inTurn(() => createChannels(names));
      void inTurn(() => cancelAlarmsExcept([]));
      void inTurn(
        async () => void onPress(await notifee.getInitialNotification())
      );
      // Android may have stopped the service, or refused it in the background.
      AppState.addEventListener('change', state => {
        if (state === 'active' && standby) void inTurn(applyStandby);
      });
    },
    nudge: message =>
      inTurn(() => display('nudge', message, { channelId: CHANNELS.nudge })),
    warnLater,
    standBy(message) {
      standby = message;
      void inTurn(() => wakefulness().keepProcessorAwake(message !== null));
      void inTurn(applyStandby);
    },
  };
}
