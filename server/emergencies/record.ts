import type {
  AlertRole,
  AlertState,
  CallOutKind,
  JobKind,
  Level,
  MilestoneType,
  Outcome,
  Status,
  StepType,
  Tier,
} from '@/contract/vocabulary';

type Flag = 0 | 1;

export interface EmergencyRow {
  id: string;
  schoolId: string;
  siteId: string;
  level: Level;
  status: Status;
  drill: Flag;
  medicine: Flag;
  note: string;
  requestId: string | null;
  requesterId: string;
  handlerId: string | null;
  outcome: Outcome | null;
  closeNote: string;
  /** Where the two notes are stored, once they are. */
  noteId?: number | null;
  closeNoteId?: number | null;
  version: number;
  createdAt: number;
  acceptedAt: number | null;
  arrivedAt: number | null;
  escalatedAt: number | null;
  allClearAt: number | null;
  closedAt: number | null;
  arrivalDueAt: number | null;
  arrivalOverdue: Flag;
  nextDueAt: number | null;
}

export interface HandlerRow {
  emergencyId: string;
  memberId: string;
}

export interface CallOutRow {
  emergencyId: string;
  id: string;
  position: number;
  kind: CallOutKind;
  tier: Tier;
  callerId: string;
  answeredById: string | null;
  createdAt: number;
  endedAt: number | null;
  resendDueAt: number | null;
  escalationDueAt: number | null;
}

export interface AlertRow {
  emergencyId: string;
  callOutId: string;
  memberId: string;
  id: string;
  role: AlertRole;
  state: AlertState;
  version: number;
  updatedAt: number;
  reachedAt: number | null;
  seenAt: number | null;
  answeredAt: number | null;
  pushOwed: Flag;
}

export interface JobRow {
  emergencyId: string;
  kind: JobKind;
  takenById: string | null;
  takenAt: number | null;
  doneAt: number | null;
  reminderDueAt: number | null;
  escalationDueAt: number;
  escalatedAt: number | null;
}

export interface StepRow {
  emergencyId: string;
  position: number;
  id: string;
  requestId: string | null;
  authorId: string;
  type: StepType;
  text: string;
  pupilInitials: string | null;
  createdAt: number;
}

export interface MilestoneRow {
  emergencyId: string;
  position: number;
  id: string;
  type: MilestoneType;
  actorId: string | null;
  subjectId: string | null;
  createdAt: number;
}

/** An emergency with every row that belongs to it. */
export interface Rescue {
  emergency: EmergencyRow;
  siteName: string;
  handlers: HandlerRow[];
  callOuts: CallOutRow[];
  /** Earlier call-outs first. */
  alerts: AlertRow[];
  jobs: JobRow[];
  steps: StepRow[];
  milestones: MilestoneRow[];
}
