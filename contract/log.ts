import * as z from 'zod';
import { calendarDate, id, instant } from './fields';
import { LANGUAGES, LEVELS, OUTCOMES, STATUSES } from './vocabulary';

export const LOG_PAGE_SIZE = 25;

/** Days in the school's time zone, both included. */
export const periodQuery = z
  .object({ from: calendarDate.optional(), to: calendarDate.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'date',
  });
export type Period = z.infer<typeof periodQuery>;

const logFilter = periodQuery.safeExtend({
  siteId: id.optional(),
  level: z.enum(LEVELS).optional(),
  status: z.enum(STATUSES).optional(),
});
export type LogFilter = z.infer<typeof logFilter>;

export const logQuery = logFilter.safeExtend({
  cursor: z
    .string()
    .regex(/^\d{1,15}-\d{1,15}$/)
    .optional(),
});

export const exportQuery = logFilter.safeExtend({
  /** Sets the words and the separator. Without it, Accept-Language decides. */
  language: z.enum(LANGUAGES).optional(),
});

/** Holds no free text, so a copy on a device or in a file needs no erasing. */
const logRowSchema = z.object({
  id,
  siteId: id,
  siteName: z.string(),
  level: z.enum(LEVELS),
  status: z.enum(STATUSES),
  drill: z.boolean(),
  handlerId: id.nullable(),
  handlerName: z.string().nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  createdAt: instant,
  closedAt: instant.nullable(),
  durationSeconds: z.int().nullable(),
});
export type LogRow = z.infer<typeof logRowSchema>;

export const logPageSchema = z.object({
  rows: z.array(logRowSchema),
  nextCursor: z.string().nullable(),
});
