import { DateTime } from 'luxon';
import type { Shift } from '@/contract/shift';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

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

function minutesUntil(time: string, from: string): number {
  const [later, earlier] = [time, from].map(
    text => Number(text.slice(0, 2)) * 60 + Number(text.slice(3))
  );
  return (later - earlier + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}

/** The next instant at which one of these shifts starts or stops covering. */
export function nextDutyChange(
  rules: ShiftRule[],
  instant: number,
  timeZone: string
): number | null {
  const edges = rules.flatMap(({ start, end }) => [start, end]);
  let at = instant - (instant % MINUTE_MS);
  let wall = wallTime(at, timeZone);
  const present = rules.map(rule => covers(rule, wall));

  while (edges.length && at < instant + 8 * DAY_MINUTES * MINUTE_MS) {
    const from = wall.time;
    let step = Math.min(...edges.map(edge => minutesUntil(edge, from)));
    wall = wallTime(at + step * MINUTE_MS, timeZone);
    // The clocks change on the way, which may itself start or end a shift.
    while (step > 1 && minutesUntil(wall.time, from) !== step) {
      step = Math.ceil(step / 2);
      wall = wallTime(at + step * MINUTE_MS, timeZone);
    }
    at += step * MINUTE_MS;
    if (rules.some((rule, index) => covers(rule, wall) !== present[index]))
      return at;
  }
  return null;
}
