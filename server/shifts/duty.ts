import { DateTime } from 'luxon';
import type { Shift } from '@/contract/shift';

export type ShiftRule = Pick<Shift, 'weekdays' | 'start' | 'end'>;

/** What the clock on the school's wall shows. Monday is 1. */
export interface WallTime {
  weekday: number;
  /** Such as "08:00", so that times compare as text. */
  time: string;
}

export function wallTime(instant: number, timeZone: string): WallTime {
  const { weekday, hour, minute } = DateTime.fromMillis(instant, {
    zone: timeZone,
  });
  return {
    weekday,
    time: [hour, minute].map(part => String(part).padStart(2, '0')).join(':'),
  };
}

/**
 * Start is inclusive and end exclusive. A shift that does not end after its
 * start runs into the next day, and belongs to the weekday on which it starts.
 */
export function covers(
  { weekdays, start, end }: ShiftRule,
  { weekday, time }: WallTime
): boolean {
  const started = weekdays.includes(weekday) && time >= start;
  if (start < end) return started && time < end;
  const yesterday = weekday === 1 ? 7 : weekday - 1;
  return started || (weekdays.includes(yesterday) && time < end);
}

/** The next instant at which one of these shifts starts or stops covering. */
export function nextDutyChange(
  rules: ShiftRule[],
  instant: number,
  timeZone: string
): number | null {
  const covering = (at: number): string => {
    const wall = wallTime(at, timeZone);
    return rules.map(rule => covers(rule, wall)).join();
  };
  const present = covering(instant);
  const today = DateTime.fromMillis(instant, { zone: timeZone }).startOf('day');
  const edges = [
    ...new Set(rules.flatMap(({ start, end }) => [start, end])),
  ].sort();

  for (let days = 0; days <= 7; days++) {
    for (const edge of edges) {
      const [hour, minute] = edge.split(':').map(Number);
      const at = today.plus({ days }).set({ hour, minute }).toMillis();
      if (at > instant && covering(at) !== present) return at;
    }
  }
  return null;
}
