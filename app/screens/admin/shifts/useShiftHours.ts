import type { Shift } from '@/contract/shift';
import { useFormat } from '@/hooks/useFormat';

/** Words a shift's time as "Mon–Fri, 08:00–14:00". */
export function useShiftHours(): (shift: Shift) => string {
  const format = useFormat();
  return ({ weekdays, start, end }) =>
    `${format.weekdays(weekdays)}, ${start}–${end}`;
}
