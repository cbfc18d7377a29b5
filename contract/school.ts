import * as z from 'zod';
import { id, instant } from './fields';

export const schoolSchema = z.object({
  id,
  name: z.string(),
  /** Null for all but administrators. */
  inviteCode: z.string().nullable(),
  timeZone: z.string(),
  retentionMonths: z.int(),
  createdAt: instant,
});
export type School = z.infer<typeof schoolSchema>;
