import type { TFunction } from 'i18next';
import type { AlarmMessage, Ringer } from '../device/types';
import { onChange } from '../store';
import type { Ringing } from './ringing';
import type { Signals } from './signals';
import type { TestAlarm } from './testAlarm';
import { alarmMessage, nudgeMessage, testMessage } from './wording';

/** Passes alarms and nudges to the device. Any alarm preempts the test alarm. */
export function connectRinger(
  ringer: Ringer,
  ringing: Ringing,
  testAlarm: TestAlarm,
  signals: Signals,
  t: TFunction
): void {
  function listAlarmMessages(): AlarmMessage[] {
    const alarms = ringing.alarms.get();
    if (alarms.length > 0) return alarms.map(alarm => alarmMessage(t, alarm));
    return testAlarm.sounding.get() ? [testMessage(t)] : [];
  }

  onChange(
    [ringing.alarms, testAlarm.sounding],
    listAlarmMessages,
    ringer.ring
  );
  signals.nudges.subscribe(nudge => ringer.nudge(nudgeMessage(t, nudge)));
}
