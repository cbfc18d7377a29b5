import type { Alert, CallOut, Emergency, Job } from './emergency';
import type { HelpKind, JobKind, Role, Status } from './vocabulary';

/** As much of an emergency as these rules read. App and server both use them. */
export interface RescueState extends Pick<
  Emergency,
  'status' | 'level' | 'drill' | 'requesterId' | 'handlerId'
> {
  allClearAt: string | number | null;
  callOuts: Pick<CallOut, 'id' | 'kind' | 'open'>[];
  alerts: Pick<Alert, 'callOutId' | 'memberId' | 'state'>[];
  jobs: (Pick<Job, 'kind' | 'takenById'> & {
    doneAt: string | number | null;
  })[];
}

export interface Person {
  id: string;
  isAdmin: boolean;
  roles: Role[];
}

export type RescueAction =
  | 'accept'
  | 'decline'
  | 'coming'
  | 'cancel'
  | 'takeOver'
  | 'noHelpNeeded'
  | 'addStep'
  | 'record112'
  | 'close'
  | 'correctNote'
  | 'allClear'
  | 'aedArrived'
  | `call.${HelpKind}`
  | `job.${JobKind}`;

export function isActive({ status }: { status: Status }): boolean {
  return status === 'open' || status === 'accepted';
}

export function isUnanswered({ state }: Pick<Alert, 'state'>): boolean {
  return state !== 'accepted' && state !== 'declined';
}

/** A person's alerts in the call-outs that still wait for an answer. */
export function openAlerts<State extends RescueState>(
  state: State,
  memberId: string
): State['alerts'][number][] {
  return state.alerts.filter(
    alert =>
      alert.memberId === memberId &&
      state.callOuts.some(({ id, open }) => open && id === alert.callOutId)
  );
}

/** The alerts that ring on a person's devices. */
export function ringingAlerts<State extends RescueState>(
  state: State,
  memberId: string
): State['alerts'][number][] {
  return openAlerts(state, memberId).filter(isUnanswered);
}

export function allowedActions(
  state: RescueState,
  person: Person
): Record<RescueAction, boolean> {
  const active = isActive(state);
  const open = state.status === 'open';
  const accepted = state.status === 'accepted';
  const mine = state.alerts.filter(alert => alert.memberId === person.id);
  const called = openAlerts(state, person.id);
  const ringing = called.some(isUnanswered);
  const alerted = active && mine.length > 0;
  const admin = active && person.isAdmin;
  const requester = active && state.requesterId === person.id;
  const handler = accepted && state.handlerId === person.id;
  const involved = alerted || admin || requester || handler;
  const mayLead = alerted || admin || (requester && person.roles.length > 0);
  const helping =
    active &&
    (mine.some(alert => alert.state === 'accepted') ||
      state.jobs.some(job => job.takenById === person.id));
  const mayCall = requester || handler;
  const aboutPupil = state.level !== 'coordinator';

  const waiting = (kind: CallOut['kind']): boolean =>
    state.callOuts.some(callOut => callOut.open && callOut.kind === kind);
  const jobIsOpen = (kind: JobKind): boolean =>
    state.jobs.some(job => job.kind === kind && !job.takenById && !job.doneAt);

  return {
    accept: open ? mayLead : accepted && !handler && called.length > 0,
    decline:
      ringing || (active && !handler && (helping || mine.some(isUnanswered))),
    coming: accepted && alerted && !handler && (!helping || ringing),
    cancel: open && requester,
    takeOver: accepted && mayLead && !handler,
    noHelpNeeded: accepted && requester && waiting('sos'),
    addStep: handler || (accepted && helping),
    record112: involved && !state.drill,
    close: handler || (accepted && admin),
    correctNote: requester,
    allClear:
      !aboutPupil && !state.allClearAt && (handler || (accepted && admin)),
    aedArrived:
      involved && state.jobs.some(job => job.kind === 'aed' && !job.doneAt),
    'call.worse': mayCall && aboutPupil && state.level !== 'unconscious',
    'call.medicine':
      mayCall &&
      aboutPupil &&
      !waiting('medicine') &&
      !(open && state.level === 'medicine'),
    'call.backup':
      mayCall &&
      !waiting('backup') &&
      (accepted || state.level === 'medicine' || !aboutPupil),
    'call.relief': handler && !waiting('relief'),
    'job.aed': involved && jobIsOpen('aed'),
    'job.firstAid': involved && accepted && jobIsOpen('firstAid'),
  };
}
