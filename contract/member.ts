import * as z from 'zod';
import { id, instant } from './fields';
import { LIMITS } from './limits';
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

/** A member as administrators see them. */
export const staffMemberSchema = memberSchema
  .extend({
    /** `invited` is an imported person who has yet to confirm the school. */
    status: z.enum(['active', 'invited', 'removed', 'left']),
    /** Null once the account is deleted. */
    email: z.string().nullable(),
    shiftIds: z.array(id),
    /** The sites whose coordinator group they are in. */
    coordinatorAt: z.array(id),
  })
  .meta({ id: 'StaffMember' });
export type StaffMember = z.infer<typeof staffMemberSchema>;

const ids = z
  .array(id)
  .max(LIMITS.importRows, 'tooMany')
  .overwrite(list => [...new Set(list)]);

export const memberIds = ids;

const { roles } = memberSchema.shape;

export const assignmentsBody = z.object({ shiftIds: ids });

export const memberBody = assignmentsBody
  .extend({ roles, mainSiteId: id, isAdmin: z.boolean() })
  .partial();
export type MemberEdit = z.infer<typeof memberBody>;

export const bulkEditBody = z.object({
  memberIds: ids.min(1, 'required'),
  mainSiteId: id.optional(),
  addRoles: roles.default([]),
  removeRoles: roles.default([]),
  addShiftIds: ids.default([]),
  removeShiftIds: ids.default([]),
});
