import * as z from 'zod';
import { calendarDate, email, id, instant, name } from './fields';
import { LIMITS } from './limits';
import { memberSchema } from './member';
import { schoolSchema } from './school';
import { shiftSchema } from './shift';
import { siteSchema } from './site';
import { LANGUAGES } from './vocabulary';

export const codeBody = z.object({
  email,
  language: z.enum(LANGUAGES).optional(),
});

export const sessionBody = z.object({
  email,
  code: z
    .string('signInCode')
    .overwrite(value => value.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${LIMITS.signInCode}}$`), 'signInCode'),
});

export const meSchema = z
  .object({
    user: z.object({ id, email: z.string() }),
    /** Null without a school. */
    member: memberSchema.nullable(),
    school: schoolSchema.nullable(),
    /** Archived ones included. */
    sites: z.array(siteSchema),
    shifts: z.array(shiftSchema),
    duty: z.object({
      /** Those of `shifts` that cover this moment. */
      shiftIds: z.array(id),
      /** When that list next changes, if it ever does. */
      changesAt: instant.nullable(),
    }),
    /** Schools that imported this address and wait for its owner to confirm. */
    invitations: z.array(
      z.object({
        memberId: id,
        schoolName: z.string(),
        displayName: z.string(),
      })
    ),
    /** For a user without a school: the one that removed them. */
    removedFrom: z.string().nullable(),
    serverTime: instant,
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

export const profileBody = z.object({
  displayName: name.optional(),
  doNotDisturb: z.boolean().optional(),
  /** With `doNotDisturb: true`: it ends as this day starts at the school. */
  doNotDisturbUntil: calendarDate.nullish(),
});
