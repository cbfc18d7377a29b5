import * as z from 'zod';
import { clockTime, id } from './fields';

export const shiftSchema = z.object({
  id,
  schoolId: id,
  siteId: id,
  name: z.string(),
  /** Monday is 1. */
  weekdays: z.array(z.int().min(1).max(7)),
  start: clockTime,
  end: clockTime,
});
export type Shift = z.infer<typeof shiftSchema>;
