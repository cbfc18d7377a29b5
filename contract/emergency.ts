import * as z from 'zod';
import { id, initials, instant, text } from './fields';
import { LIMITS } from './limits';
import {
  ALERT_ROLES,
  ALERT_STATES,
  CALL_OUT_KINDS,
  HELP_KINDS,
  JOB_KINDS,
  LEVELS,
  MILESTONE_TYPES,
  OUTCOMES,
  STATUSES,
  STEP_TYPES,
  TIERS,
} from './vocabulary';

export const alertSchema = z.object({
  id,
  emergencyId: id,
  callOutId: id,
  memberId: id,
  memberName: z.string(),
  role: z.enum(ALERT_ROLES),
  /** `accepted` covers both the handler and those who are coming too. */
  state: z.enum(ALERT_STATES),
  updatedAt: instant,
  /** The emergency's version when this alert last changed. */
  version: z.int(),
});
export type Alert = z.infer<typeof alertSchema>;

const callOutSchema = z.object({
  id,
  kind: z.enum(CALL_OUT_KINDS),
  tier: z.enum(TIERS),
  /** While it is open, its unanswered alerts ring. */
  open: z.boolean(),
  answeredById: id.nullable(),
  answeredByName: z.string().nullable(),
  createdAt: instant,
});
export type CallOut = z.infer<typeof callOutSchema>;

const jobSchema = z.object({
  kind: z.enum(JOB_KINDS),
  takenById: id.nullable(),
  takenByName: z.string().nullable(),
  /** When the AED reached the pupil. */
  doneAt: instant.nullable(),
});
export type Job = z.infer<typeof jobSchema>;

const stepSchema = z.object({
  id,
  emergencyId: id,
  requestId: z.string().nullable(),
  authorId: id,
  authorName: z.string(),
  type: z.enum(STEP_TYPES),
  text: z.string(),
  pupilInitials: z.string().nullable(),
  createdAt: instant,
});
export type Step = z.infer<typeof stepSchema>;

const milestoneSchema = z.object({
  id,
  type: z.enum(MILESTONE_TYPES),
  /** Null when the server acted by itself. */
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  /** For `tookOver`, the former handler. */
  subjectId: id.nullable(),
  subjectName: z.string().nullable(),
  createdAt: instant,
});
export type Milestone = z.infer<typeof milestoneSchema>;

/** Most urgent first. The `send…` ones mean that nobody took that job. */
const noticeSchema = z.enum([
  'nobodyAlerted',
  'nobodyAnswered',
  'noResponderOnDuty',
  'noAedOfficer',
  'noFirstAider',
  'sendForAed',
  'sendForFirstAider',
  'offShiftOnly',
]);
export type Notice = z.infer<typeof noticeSchema>;

const visibilitySchema = z.enum([
  'full',
  'withoutText',
  'medicine',
  'newMember',
  'ended',
]);
export type Visibility = z.infer<typeof visibilitySchema>;

/** What the viewer's `visibility` hides is null, false or empty. */
const summarySchema = z.object({
  id,
  schoolId: id,
  /** Rises with every change. */
  version: z.int(),
  visibility: visibilitySchema,
  status: z.enum(STATUSES),
  drill: z.boolean(),
  /** Level and site are null only when `visibility` is `ended`. */
  level: z.enum(LEVELS).nullable(),
  siteId: id.nullable(),
  siteName: z.string().nullable(),
  note: z.string(),
  /** Medicine was called for or given, so the Medicine limits hold. */
  medicine: z.boolean(),
  requestId: z.string().nullable(),
  requesterId: id.nullable(),
  requesterName: z.string().nullable(),
  handlerId: id.nullable(),
  handlerName: z.string().nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  closeNote: z.string(),
  createdAt: instant.nullable(),
  acceptedAt: instant.nullable(),
  /** When it was closed or cancelled. */
  closedAt: instant.nullable(),
  allClearAt: instant.nullable(),
  /** Three minutes have passed with no step from the handler. */
  arrivalOverdue: z.boolean(),
  notices: z.array(noticeSchema),
  callOuts: z.array(callOutSchema),
  jobs: z.array(jobSchema),
});
export type EmergencySummary = z.infer<typeof summarySchema>;

export const emergencySchema = summarySchema
  .extend({
    alerts: z.array(alertSchema),
    steps: z.array(stepSchema),
    milestones: z.array(milestoneSchema),
  })
  .meta({ id: 'Emergency' });
export type Emergency = z.infer<typeof emergencySchema>;

const requestId = z.string('invalid').regex(/^[\w.:-]{1,64}$/, 'invalid');

export const sosBody = z.object({
  level: z.enum(LEVELS),
  siteId: id,
  note: text(LIMITS.placeNote).nullish(),
  requestId: requestId.optional(),
  expiresAt: instant.optional(),
});
export type SosRequest = z.infer<typeof sosBody>;

export const stepBody = z.object({
  type: z.enum(STEP_TYPES, 'required'),
  text: text(LIMITS.stepText).nullish(),
  pupilInitials: initials.nullish(),
  requestId: requestId.optional(),
});
export type StepRequest = z.infer<typeof stepBody>;

export const closeBody = z.object({
  outcome: z.enum(OUTCOMES, 'required'),
  note: text(LIMITS.stepText).nullish(),
});
export type CloseRequest = z.infer<typeof closeBody>;

export const noteBody = z.object({ note: text(LIMITS.placeNote) });
export const helpBody = z.object({ kind: z.enum(HELP_KINDS) });
export const jobBody = z.object({ kind: z.enum(JOB_KINDS) });
