import * as z from 'zod';
import { emergencySchema } from './emergency';
import { FIELD_PROBLEMS, instant } from './fields';

/** Every refusal, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthorised: 401,
  codeNotValid: 401,
  forbidden: 403,
  noSchool: 403,
  removed: 403,
  notFound: 404,
  inviteNotValid: 404,
  alreadyMember: 409,
  taken: 409,
  finished: 409,
  conflict: 409,
  lastAdministrator: 409,
  lastSite: 409,
  siteInEmergency: 409,
  schoolHasStaff: 409,
  schoolInEmergency: 409,
  expired: 410,
  tooLarge: 413,
  tooManyTries: 429,
  internal: 500,
  storageUnavailable: 503,
  mailUnavailable: 503,
  pushUnavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

const detailsSchema = z.object({
  fields: z.record(z.string(), z.enum(FIELD_PROBLEMS)).optional(),
  /** With `expired`, so that the app can correct its clock and resend. */
  serverTime: instant.optional(),
  /** With a 409 about an emergency: its present state. */
  emergency: emergencySchema.optional(),
});
export type ErrorDetails = z.infer<typeof detailsSchema>;

export const errorSchema = z
  .object({
    error: detailsSchema.extend({
      code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
      message: z.string(),
    }),
  })
  .meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;
