import * as z from 'zod';
import { clockTime, id, name } from './fields';
import { memberIds } from './member';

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

export const shiftBody = z.object({
  name,
  siteId: id,
  weekdays: shiftSchema.shape.weekdays
    .min(1, 'required')
    .overwrite(days => [...new Set(days)].sort()),
  start: clockTime,
  end: clockTime,
  /** Everyone who works it. Left out, its people stay as they are. */
  memberIds: memberIds.optional(),
});
