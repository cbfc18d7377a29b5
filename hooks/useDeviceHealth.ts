import { useServices } from '@/contexts/ServicesContext';
import {
  NOTIFICATION_PROBLEMS,
  type DevicePlatform,
  type DeviceProblem,
} from '@/contract/vocabulary';
import type { Checkup } from '@/services/device/types';
import { useStore } from './useStore';

interface Health extends Pick<Checkup, 'remedy' | 'openSystemSettings'> {
  platform: DevicePlatform;
  problems: DeviceProblem[];
  checked: boolean;
  notificationsAllowed: boolean;
}

export function useDeviceHealth(): Health {
  const { health, device } = useServices();
  const found = useStore(health.problems);
  const problems = found ?? [];
  return {
    platform: device.tools.platform,
    problems,
    checked: found !== null,
    notificationsAllowed: !problems.some(problem =>
      NOTIFICATION_PROBLEMS.includes(problem)
    ),
    remedy: health.remedy,
    openSystemSettings: device.checkup.openSystemSettings,
  };
}
