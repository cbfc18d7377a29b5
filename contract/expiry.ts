import * as z from 'zod';
import { calendarDate, id, text } from './fields';
import { LIMITS } from './limits';
import { memberIds } from './member';
import { ROLES } from './vocabulary';

export const WARNING_DAYS = 60;
export const EQUIPMENT_PER_SITE = 100;

export const EQUIPMENT_KINDS = [
  'aedPads',
  'aedBattery',
  'firstAidKit',
  'other',
] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

const datedSchema = z.object({
  /** The last day on which it is valid, in the school's time zone. */
  expiresOn: calendarDate,
  daysLeft: z.int(),
  standing: z.enum(['valid', 'soon', 'expired']),
});
export type Dated = z.infer<typeof datedSchema>;

const trainingSchema = datedSchema.extend({
  memberId: id,
  memberName: z.string(),
  role: z.enum(ROLES),
});
export type Training = z.infer<typeof trainingSchema>;

export const equipmentSchema = datedSchema.extend({
  id,
  siteId: id,
  siteName: z.string(),
  kind: z.enum(EQUIPMENT_KINDS),
  label: z.string(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const expiriesSchema = z.object({
  training: z.array(trainingSchema),
  equipment: z.array(equipmentSchema),
});
export type Expiries = z.infer<typeof expiriesSchema>;

export const trainingBody = z.object({
  role: z.enum(ROLES, 'required'),
  memberIds: memberIds.min(1, 'required'),
  /** Null removes the date. */
  expiresOn: calendarDate.nullable(),
});
export type TrainingRequest = z.infer<typeof trainingBody>;

export const equipmentBody = z
  .object({
    siteId: id,
    kind: z.enum(EQUIPMENT_KINDS, 'required'),
    label: text(LIMITS.name).default(''),
    expiresOn: calendarDate,
  })
  .refine(({ kind, label }) => kind !== 'other' || label !== '', {
    path: ['label'],
    error: 'required',
  });
export type EquipmentRequest = z.infer<typeof equipmentBody>;
