import { calendarDate } from '@/contract/fields';
import { pad } from '@/locales/format';

/** A calendar day such as 2027-07-02. In a draft, also text that is not one yet. */
export type Day = string | null;

export interface DayRange {
  from: Day;
  to: Day;
}

/** No day at all is acceptable too. */
export function isAcceptable(day: Day, min?: Day): boolean {
  return (
    day === null || (calendarDate.safeParse(day).success && day >= (min ?? ''))
  );
}

/** Both languages put the day first: 2/7/2027, 02.07.2027 or 02072027. */
export function readDay(typed: string): Day {
  const text = typed.trim();
  const parts =
    text.match(/^(\d\d?)\D(\d\d?)\D(\d{4})$/) ??
    text.match(/^(\d\d)(\d\d)(\d{4})$/);
  return parts ? parts.slice(1).reverse().map(pad).join('-') : text || null;
}

export function writeDay(day: Day): string {
  return day?.split('-').reverse().join('/') ?? '';
}

// The calendar works in the device's zone, so days go in and out as local noon.
export function toDate(day?: Day): Date | undefined {
  return day && isAcceptable(day) ? new Date(`${day}T12:00:00`) : undefined;
}

export function toDay(date?: Date): Day {
  return date
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map(pad)
        .join('-')
    : null;
}
