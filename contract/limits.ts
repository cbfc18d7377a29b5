/** Lengths of text count Unicode code points. */
export const LIMITS = {
  name: 80,
  email: 254,
  placeNote: 80,
  stepText: 300,
  initials: 3,
  signInCode: 6,
  inviteCode: 8,
  siteDetail: 200,
  places: 12,
  jsonBytes: 256 * 1024,
  importBytes: 2 * 1024 * 1024,
  importRows: 5000,
} as const;

export const DEFAULT_RETENTION_MONTHS = 24;

/** In milliseconds. */
export const TIMING = {
  hold: 2_000,
  sosDeadline: 5_000,
  signInDeadline: 10_000,
  resend: 60_000,
  escalation: 120_000,
  jobReminder: 30_000,
  arrival: 180_000,
  testAlarm: 10_000,
  receipt: 5_000,
  /** Together these notice a silent link in under 10 seconds. */
  pingInterval: 5_000,
  pingTimeout: 4_500,
} as const;
