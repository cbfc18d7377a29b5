import { useServices } from '@/contexts/ServicesContext';
import type { DeviceTools } from '@/services/device/types';

export function useDevice(): DeviceTools {
  return useServices().device.tools;
}
