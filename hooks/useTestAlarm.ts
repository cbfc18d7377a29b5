import { useServices } from '@/contexts/ServicesContext';
import type { TestAlarm, TestPhase } from '@/services/alarm/testAlarm';
import { useStore } from './useStore';

interface TestAlarmView extends Pick<TestAlarm, 'start' | 'answer'> {
  phase: TestPhase;
}

export function useTestAlarm(): TestAlarmView {
  const { phase, start, answer } = useServices().testAlarm;
  return { phase: useStore(phase), start, answer };
}
