import type { Alert, EmergencySummary, Milestone, Step } from './emergency';
import type { NudgePush, PushPayload, TestPush } from './push';
import type { AlertRole } from './vocabulary';

/**
 * Goes to the people alerted, and again on a resend. It is the same for all
 * who share a role, so it leaves out the lists: the receiver's own alert in
 * that call-out starts as `notified`.
 */
export interface AlertCreated {
  emergencyId: string;
  emergency: EmergencySummary;
  callOutId: string;
  role: AlertRole;
}

/** The alerts that are new or changed, to those who may see them. */
export interface AlertsUpdated {
  emergencyId: string;
  alerts: Alert[];
}

/** Goes to the whole school, each in their own view, with new milestones. */
export interface EmergencyUpdated {
  emergencyId: string;
  emergency: EmergencySummary;
  milestones: Milestone[];
}

export interface StepAdded {
  emergencyId: string;
  step: Step;
}

/** What an open app should fetch again. */
export type Topic =
  'me' | 'members' | 'sites' | 'shifts' | 'readiness' | 'log' | 'emergencies';

/** Clients only listen: commands go by REST. */
export interface ServerEvents {
  'alert.created': (event: AlertCreated) => void;
  'alert.updated': (event: AlertsUpdated) => void;
  'emergency.updated': (event: EmergencyUpdated) => void;
  'step.added': (event: StepAdded) => void;
  'school.changed': (event: { topics: Topic[] }) => void;
  /** The live link's copy of what is also pushed. */
  signal: (event: NudgePush | TestPush) => void;
  /** From a gateway that delivers over the link. Calling back is the receipt. */
  push: (payload: PushPayload, receipt: () => void) => void;
  /** Precedes the disconnect after which a client must not come back. */
  'session.ended': () => void;
}

/** The message of a handshake refused because its token is not valid. */
export const HANDSHAKE_REFUSED = 'unauthorised';
