import * as z from 'zod';
import { id } from './fields';
import { periodQuery } from './log';
import { LEVELS } from './vocabulary';

export const reportQuery = periodQuery.safeExtend({ siteId: id.optional() });
export type ReportFilter = z.infer<typeof reportQuery>;

/** Seconds from the SOS, over the `count` emergencies that got that far. */
const timesSchema = z.object({
  count: z.int(),
  median: z.int().nullable(),
  p90: z.int().nullable(),
});
export type ResponseTimes = z.infer<typeof timesSchema>;

const figuresSchema = z.object({
  count: z.int(),
  cancelled: z.int(),
  escalated: z.int(),
  toAccept: timesSchema,
  toArrive: timesSchema,
});
export type Figures = z.infer<typeof figuresSchema>;

export const reportSchema = figuresSchema.extend({
  /** Drills are counted here and in no other figure. */
  drills: z.int(),
  byMonth: z.array(z.object({ month: z.string(), count: z.int() })),
  bySite: z.array(figuresSchema.extend({ siteId: id, siteName: z.string() })),
  byLevel: z.array(figuresSchema.extend({ level: z.enum(LEVELS) })),
});
export type Report = z.infer<typeof reportSchema>;
