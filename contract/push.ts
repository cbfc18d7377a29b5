import type { Level } from './vocabulary';

interface AboutEmergency {
  emergencyId: string;
  /** The emergency's version when this was sent. */
  version: number;
  /** Null under the Medicine limits: the text holds site and note alone. */
  level: Level | null;
  siteName: string;
  note: string;
  drill: boolean;
}

/** Rings until it is answered, if the server's state still says so. */
export interface AlarmPush extends AboutEmergency {
  type: 'alarm';
  callOutId: string;
}

export type NudgeKind =
  'aedNeeded' | 'firstAidNeeded' | 'noArrival' | 'takenOver' | 'allClear';

/** Sounds briefly, once for each `id`. */
export interface NudgePush extends AboutEmergency {
  type: 'nudge';
  id: string;
  kind: NudgeKind;
}

/** "Test my alarm": rings like an alarm, once for each `id`. */
export interface TestPush {
  type: 'test';
  id: string;
}

export type PushPayload = AlarmPush | NudgePush | TestPush;
