import type { TFunction } from 'i18next';
import type { Emergency } from '@/contract/emergency';
import type { NudgePush } from '@/contract/push';
import type { AlarmMessage, Message } from '../device/types';
import type { RingingAlarm } from './ringing';

type Place = Pick<Emergency, 'siteName' | 'note' | 'drill'>;

export function messageAbout(
  t: TFunction,
  emergencyId: string,
  { siteName, note, drill }: Place,
  title: string
): Message {
  return {
    emergencyId,
    title: drill ? t('notifications.drill', { title }) : title,
    body: [siteName, note].filter(Boolean).join(' · '),
  };
}

export function alarmMessage(
  t: TFunction,
  { key, emergency }: RingingAlarm
): AlarmMessage {
  const { level, medicine } = emergency;
  // Anyone can read a lock screen, so nothing there hints at medicine.
  const discreet = medicine || level === 'medicine' || !level;
  const title = t(`notifications.alarm.${discreet ? 'plain' : level}`);
  return {
    ...messageAbout(t, emergency.id, emergency, title),
    key,
    actions: [
      { id: 'accept', title: t('notifications.accept') },
      { id: 'decline', title: t('notifications.decline') },
    ],
  };
}

export function testMessage(t: TFunction): AlarmMessage {
  return {
    key: 'test',
    title: t('notifications.test.title'),
    body: t('notifications.test.body'),
    actions: [],
  };
}

export function nudgeMessage(t: TFunction, nudge: NudgePush): Message {
  const title = t(`notifications.nudge.${nudge.kind}`);
  return messageAbout(t, nudge.emergencyId, nudge, title);
}
