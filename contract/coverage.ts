import * as z from 'zod';
import { calendarDate } from './fields';
import { ROLES } from './vocabulary';

export const END_OF_DAY = '24:00';
export const NAMES_PER_SPAN = 12;

/** A stretch of one day, by the school's wall clock, with the same people. */
const spanSchema = z.object({
  start: z.string(),
  end: z.string(),
  /** Nobody covers a `gap`, though a shift runs at the site, nor `noShift`. */
  state: z.enum(['several', 'one', 'gap', 'noShift']),
  count: z.int(),
  /** The first few. */
  names: z.array(z.string()).max(NAMES_PER_SPAN),
});
export type Span = z.infer<typeof spanSchema>;

const daySchema = z.object({
  date: calendarDate,
  weekday: z.int(),
  spans: z.array(spanSchema),
});
export type CoverageDay = z.infer<typeof daySchema>;

/** Seven days, from today. */
export const weekSchema = z.object({
  role: z.enum(ROLES),
  days: z.array(daySchema),
});
export type CoverageWeek = z.infer<typeof weekSchema>;
