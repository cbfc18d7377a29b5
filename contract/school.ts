import * as z from 'zod';
import { id, instant, name, text, timeZone } from './fields';
import { LIMITS } from './limits';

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

export const newSchoolBody = z.object({
  name,
  siteName: name,
  displayName: name,
  timeZone,
});

export const schoolBody = z.object({ name, timeZone });

export const joinBody = z.object({
  inviteCode: text(LIMITS.name)
    .overwrite(value => value.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
    .min(1, 'required'),
  displayName: name,
});
