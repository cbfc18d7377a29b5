import { DEVICE_PROBLEMS, type DeviceProblem } from '@/contract/vocabulary';

export function problemsAmong(
  found: Partial<Record<DeviceProblem, boolean>>
): DeviceProblem[] {
  return DEVICE_PROBLEMS.filter(problem => found[problem]);
}
