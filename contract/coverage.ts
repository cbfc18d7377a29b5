import * as z from 'zod';
import { calendarDate } from './fields';
import { ROLES } from './vocabulary';

export const END_OF_DAY = '24:00';
export const NAMES_PER_SPAN = 12;

/** In a `gap` a shift runs at the site, but nobody with the role is on it. */
export const SPAN_STATES = ['several', 'one', 'gap', 'noShift'] as const;

/** A stretch of one day, by the school's wall clock, with the same people. */
const spanSchema = z.object({
  start: z.string(),
  end: z.string(),
  state: z.enum(SPAN_STATES),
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
