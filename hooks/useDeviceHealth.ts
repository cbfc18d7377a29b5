import { useServices } from '@/contexts/ServicesContext';
import type { DevicePlatform, DeviceProblem } from '@/contract/vocabulary';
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
    notificationsAllowed:
      !problems.includes('permission') && !problems.includes('channelMuted'),
    remedy: health.remedy,
    openSystemSettings: device.checkup.openSystemSettings,
  };
}
