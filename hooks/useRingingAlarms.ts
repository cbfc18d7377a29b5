import { useServices } from '@/contexts/ServicesContext';
import type { Ringing, RingingAlarm } from '@/services/alarm/ringing';
import { useStore } from './useStore';

export type { RingingAlarm };

/** One for each emergency, oldest first. Drills wait while a real one rings. */
export function useRingingAlarms(): RingingAlarm[] {
  return useStore(useServices().ringing.alarms);
}

export function useSetAlarmAside(): Ringing['setAside'] {
  return useServices().ringing.setAside;
}
