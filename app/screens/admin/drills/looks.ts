import { STATE_LOOKS } from '@/components/emergency/responders';
import type { Drill, Participant } from '@/contract/drill';
import type { IconAndTone } from '../readiness/looks';

export const RESULT_LOOKS: IconAndTone<Drill['result']> = {
  running: { icon: 'timer-outline', tone: 'drill' },
  met: { icon: 'check-circle', tone: 'success' },
  missed: { icon: 'clock-alert', tone: 'warning' },
  interrupted: { icon: 'bell-off', tone: 'neutral' },
};

export const RESPONSE_LOOKS: IconAndTone<Participant['response']> = {
  ...STATE_LOOKS,
  notReached: STATE_LOOKS.failed,
  reached: STATE_LOOKS.notified,
};
