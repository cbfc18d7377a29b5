import type { TFunction } from 'i18next';
import type { Language } from '@/contract/vocabulary';

/** An ISO instant, or milliseconds since 1970. */
type Instant = string | number;
type Length = 'short' | 'long';

export interface Format {
  /** 14:05 */
  time(instant: Instant): string;
  /** 2 Jul 2027 */
  date(instant: Instant): string;
  dateTime(instant: Instant): string;
  /** The school's calendar day: 2027-07-02. */
  day(instant: Instant): string;
  /** A day such as 2027-07-02, in words. */
  calendarDate(day: string): string;
  /** For 2027-07: Jul, or July 2027. */
  month(month: string, length?: Length): string;
  /** Monday is 1. */
  weekday(weekday: number, length?: Length): string;
  /** Mon–Wed, Fri */
  weekdays(weekdays: readonly number[]): string;
  /** 4 min 05 s */
  duration(ms: number): string;
  /** 04:05 */
  stopwatch(ms: number): string;
  ago(instant: Instant, now: number): string;
}

export const LOCALES: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };
const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

// Making a formatter is slow, and a long list formats hundreds of dates.
const formatters: Record<string, Intl.DateTimeFormat> = {};

export function pad(value: number | string): string {
  return String(value).padStart(2, '0');
}

function split(ms: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const total = Math.max(0, Math.floor(ms / 1000));
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

function runsOf(numbers: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (const number of [...numbers].sort((a, b) => a - b)) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return runs;
}

export function createFormat(
  language: Language,
  schoolZone: string,
  t: TFunction
): Format {
  function show(
    instant: Instant,
    options: Intl.DateTimeFormatOptions,
    timeZone = schoolZone
  ): string {
    const key = JSON.stringify([language, timeZone, options]);
    formatters[key] ??= new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      timeZone,
    });
    return formatters[key].format(new Date(instant));
  }

  // 1 January 2024 was a Monday.
  const weekday: Format['weekday'] = (day, length = 'short') =>
    show(Date.UTC(2024, 0, day), { weekday: length }, 'UTC');

  return {
    time: instant => show(instant, TIME),
    date: instant => show(instant, DATE),
    dateTime: instant => `${show(instant, DATE)}, ${show(instant, TIME)}`,
    day: instant =>
      ['year', 'month', 'day']
        .map(part => pad(show(instant, { [part]: 'numeric' })))
        .join('-'),
    calendarDate: day => show(day, DATE, 'UTC'),
    month: (month, length = 'short') =>
      show(
        `${month}-01`,
        { month: length, year: length === 'long' ? 'numeric' : undefined },
        'UTC'
      ),
    weekday,
    weekdays: days =>
      days.length === 7
        ? t('common.everyDay')
        : runsOf(days)
            .map(run => run.map(day => weekday(day)))
            .flatMap(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run))
            .join(', '),
    duration(ms) {
      const { hours, minutes, seconds } = split(ms);
      if (hours) return `${hours} h ${pad(minutes)} min`;
      return minutes ? `${minutes} min ${pad(seconds)} s` : `${seconds} s`;
    },
    stopwatch(ms) {
      const { hours, minutes, seconds } = split(ms);
      return `${hours ? `${hours}:` : ''}${pad(minutes)}:${pad(seconds)}`;
    },
    ago(instant, now) {
      const { hours, minutes } = split(now - new Date(instant).getTime());
      if (hours >= 24)
        return t('common.daysAgo', { count: Math.floor(hours / 24) });
      if (hours) return t('common.hoursAgo', { count: hours });
      return minutes
        ? t('common.minutesAgo', { count: minutes })
        : t('common.justNow');
    },
  };
}
