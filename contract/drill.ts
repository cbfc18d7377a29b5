import * as z from 'zod';
import { id, instant } from './fields';
import { ALERT_ROLES, LEVELS } from './vocabulary';

export const DRILL_TARGET_SECONDS = 180;
export const DRILLS_PER_PAGE = 20;

/** Whole seconds since the drill began; null if the moment never came. */
const seconds = z.int().nullable();

const stageSchema = z.object({
  stage: z.enum(['seen', 'accepted', 'arrived', 'aed']),
  seconds,
  inTime: z.boolean(),
});
export type Stage = z.infer<typeof stageSchema>;

const drillSchema = z.object({
  id,
  siteName: z.string(),
  level: z.enum(LEVELS),
  createdAt: instant,
  /** `interrupted`: a real SOS silenced it before the target was met. */
  result: z.enum(['running', 'met', 'missed', 'interrupted']),
  alerted: z.int(),
  reached: z.int(),
  /** `aed` is among them only for Unconscious. */
  stages: z.array(stageSchema),
});
export type Drill = z.infer<typeof drillSchema>;

const participantSchema = z.object({
  memberId: id,
  name: z.string(),
  role: z.enum(ALERT_ROLES),
  /** The furthest that the alarm got with them. */
  response: z.enum(['notReached', 'reached', 'seen', 'declined', 'accepted']),
  seenSeconds: seconds,
  answeredSeconds: seconds,
});
export type Participant = z.infer<typeof participantSchema>;

export const scorecardSchema = drillSchema.extend({
  startedByName: z.string(),
  /** Those who were not reached come first. */
  people: z.array(participantSchema),
});
export type Scorecard = z.infer<typeof scorecardSchema>;

export const drillsQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

export const drillPageSchema = z.object({
  rows: z.array(drillSchema),
  nextCursor: z.string().nullable(),
});
