import * as z from 'zod';
import { id, instant } from './fields';
import { DEVICE_PROBLEMS, PLATFORMS } from './vocabulary';

const problems = z
  .array(z.enum(DEVICE_PROBLEMS))
  .max(DEVICE_PROBLEMS.length, 'tooMany');

export const deviceSchema = z.object({
  id,
  memberId: id,
  pushHandle: z.string(),
  platform: z.enum(PLATFORMS),
  problems,
  /** The device's last contact with the server. */
  updatedAt: instant,
  testedAt: instant.nullable(),
  testHeard: z.boolean().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceBody = z.object({
  platform: z.enum(PLATFORMS),
  problems: problems.default([]),
});
export const testResultBody = z.object({ heard: z.boolean() });
