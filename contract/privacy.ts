import * as z from 'zod';
import { id, instant, text } from './fields';
import { LIMITS } from './limits';

export const CHANGE_ACTIONS = [
  'rolesSet',
  'mainSiteSet',
  'shiftsSet',
  'adminGranted',
  'adminRevoked',
  'memberConfirmed',
  'memberRemoved',
  'memberRestored',
  'memberLeft',
  'trainingSet',
  'staffImported',
  'siteCreated',
  'siteRenamed',
  'siteEdited',
  'siteArchived',
  'siteRestored',
  'coordinatorsSet',
  'shiftCreated',
  'shiftEdited',
  'shiftDeleted',
  'shiftStaffSet',
  'schoolRenamed',
  'timeZoneSet',
  'inviteCodeReplaced',
  'equipmentAdded',
  'equipmentEdited',
  'equipmentRemoved',
  'drillStarted',
  'retentionSet',
  'logExported',
  'reportPrinted',
  'textRedacted',
  'textErased',
] as const;
export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

const changeSchema = z.object({
  id: z.int(),
  action: z.enum(CHANGE_ACTIONS),
  /** Null when the server acted by itself. */
  actorName: z.string().nullable(),
  /** The name that the person, site or shift had at the time. */
  subject: z.string().nullable(),
  /** What it was set to. */
  values: z.array(z.string()),
  count: z.int().nullable(),
  emergencyId: id.nullable(),
  createdAt: instant,
});
export type Change = z.infer<typeof changeSchema>;

export const changesQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export const changesPageSchema = z.object({
  rows: z.array(changeSchema),
  nextCursor: z.string().nullable(),
});

const retentionMonths = z.int().min(1).max(120);

export const retentionBody = z.object({ months: retentionMonths });

export const retentionQuery = z.object({
  months: z.coerce.number<number>().pipe(retentionMonths),
});

export const retentionImpactSchema = z.object({
  /** How many emergencies would lose their free text and initials now. */
  affected: z.int(),
});

export const redactionBody = z.object({
  words: z
    .array(text(LIMITS.stepText).min(1, 'required'), 'required')
    .min(1, 'required')
    .max(1000, 'tooMany'),
});
