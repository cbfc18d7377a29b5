import { ON_DUTY_MODE } from '@/services/alarm/standby';
import { useDevice } from './useDevice';
import { useUserValue } from './useUserValue';

interface OnDutyMode {
  available: boolean;
  enabled: boolean;
  setEnabled(enabled: boolean): void;
}

export function useOnDutyMode(): OnDutyMode {
  const [enabled = false, setEnabled] = useUserValue<boolean>(ON_DUTY_MODE);
  return { available: useDevice().platform === 'ios', enabled, setEnabled };
}
