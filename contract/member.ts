import * as z from 'zod';
import { id, instant } from './fields';
import { ROLES } from './vocabulary';

export const memberSchema = z.object({
  id,
  schoolId: id,
  /** Null until an imported person confirms, and once an account is deleted. */
  userId: z.string().nullable(),
  displayName: z.string(),
  isAdmin: z.boolean(),
  roles: z.array(z.enum(ROLES)),
  mainSiteId: id,
  doNotDisturb: z.boolean(),
  /** When do-not-disturb ends by itself; null if it is open-ended. */
  doNotDisturbUntil: instant.nullable(),
  active: z.boolean(),
  /** Joined by code, and not yet confirmed or edited by an administrator. */
  isNew: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
