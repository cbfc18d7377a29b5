import type { Emergency } from './emergency';
import type { FieldProblem } from './fields';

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
  expired: 410,
  tooLarge: 413,
  tooManyTries: 429,
  internal: 500,
  storageUnavailable: 503,
  mailUnavailable: 503,
  pushUnavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  fields?: Record<string, FieldProblem>;
  /** With `expired`, so that the app can correct its clock and resend. */
  serverTime?: string;
  /** With a 409 about an emergency: its present state. */
  emergency?: Emergency;
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}
