export const LEVELS = [
  'conscious',
  'unconscious',
  'medicine',
  'coordinator',
] as const;
export type Level = (typeof LEVELS)[number];

export const ROLES = ['firstAid', 'aed', 'medicine', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

/** Why a person was alerted: a role of theirs, or as the last resort. */
export const ALERT_ROLES = [...ROLES, 'administrator'] as const;
export type AlertRole = (typeof ALERT_ROLES)[number];

export const STATUSES = ['open', 'accepted', 'closed', 'cancelled'] as const;
export type Status = (typeof STATUSES)[number];

export const ALERT_STATES = [
  'notified',
  'seen',
  'accepted',
  'declined',
  'failed',
] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const STEP_TYPES = [
  'arrived',
  'firstAidGiven',
  'aedUsed',
  'medicineGiven',
  'called112',
  'ambulanceArrived',
  'parentArrived',
  'note',
] as const;
export type StepType = (typeof STEP_TYPES)[number];

export const OUTCOMES = [
  'leftByAmbulance',
  'collectedByParents',
  'returnedToClass',
  'other',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** The first group, in this order, that had anybody in it. */
export const TIERS = [
  'onShift',
  'offShift',
  'administrators',
  'nobody',
] as const;
export type Tier = (typeof TIERS)[number];

/** The two things that an unconscious pupil needs, named after their roles. */
export const JOB_KINDS = ['aed', 'firstAid'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

/** Later calls for help. `worse` also raises the level to Unconscious. */
export const HELP_KINDS = ['worse', 'medicine', 'backup', 'relief'] as const;
export type HelpKind = (typeof HELP_KINDS)[number];

/** A job's own kind is its escalation to the administrators. */
export const CALL_OUT_KINDS = ['sos', ...HELP_KINDS, ...JOB_KINDS] as const;
export type CallOutKind = (typeof CALL_OUT_KINDS)[number];

export function isJobKind(kind: CallOutKind): kind is JobKind {
  return JOB_KINDS.some(jobKind => jobKind === kind);
}

/** What the timeline records besides the SOS itself and the report's steps. */
export const MILESTONE_TYPES = [
  'accepted',
  'coming',
  'withdrew',
  'resent',
  'escalated',
  'gotWorse',
  'calledMedicine',
  'calledBackup',
  'calledRelief',
  'bringingAed',
  'aedArrived',
  'givingFirstAid',
  'aedEscalated',
  'firstAidEscalated',
  'tookOver',
  'noHelpNeeded',
  'noArrival',
  'noteCorrected',
  'allClear',
  'drillGaveWay',
  'closed',
  'cancelled',
] as const;
export type MilestoneType = (typeof MILESTONE_TYPES)[number];

export const PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof PLATFORMS)[number];

export const DEVICE_PROBLEMS = [
  'permission',
  'channelMuted',
  'soundBlocked',
  'batteryOptimised',
  'fullScreenBlocked',
  'dndNotBypassed',
] as const;
export type DeviceProblem = (typeof DEVICE_PROBLEMS)[number];

/** A device with one of these problems counts as having denied notifications. */
export const NOTIFICATION_PROBLEMS: readonly DeviceProblem[] = [
  'permission',
  'channelMuted',
];

export const LANGUAGES = ['en', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];
