import { TIMING } from '@/contract/limits';
import type { Member } from '@/contract/member';
import { isActive, openAlerts, ringingAlerts } from '@/contract/rescueRules';
import { isJobKind, type JobKind } from '@/contract/vocabulary';
import type { Draft } from '../draft';
import type { AlertRow, CallOutRow } from '../record';
import { endCallOuts, hasOpenCallOut } from './callOuts';
import { assignJob, coverFirstAid, releaseJobs } from './jobs';
import { permit, stateOf } from './permit';
import { recordWithdrawal } from './withdrawal';

// An answer that is repeated, because its reply was lost, changes nothing.

function alertsFor({ rescue }: Draft, memberId: string): AlertRow[] {
  return rescue.alerts.filter(alert => alert.memberId === memberId);
}

function hasAnswered(
  draft: Draft,
  member: Member,
  state: 'accepted' | 'declined'
): boolean {
  const mine = alertsFor(draft, member.id);
  return (
    isActive(draft.rescue.emergency) &&
    mine.length > 0 &&
    mine.every(alert => alert.state === state)
  );
}

function touch(draft: Draft, alert: AlertRow): void {
  draft.keep(alert, {
    reachedAt: alert.reachedAt ?? draft.now,
    seenAt: alert.seenAt ?? draft.now,
  });
}

function recordAnswer(
  draft: Draft,
  memberId: string,
  state: 'accepted' | 'declined',
  alerts: AlertRow[] = alertsFor(draft, memberId)
): void {
  for (const alert of alerts) {
    if (alert.state === state) continue;
    touch(draft, alert);
    draft.keep(alert, { answeredAt: draft.now });
    draft.setAlertState(alert, state);
  }
}

function putInCharge(draft: Draft, member: Member): void {
  const { emergency, handlers, steps } = draft.rescue;
  const former = emergency.handlerId;
  if (former) {
    if (hasOpenCallOut(draft.rescue, 'relief'))
      recordAnswer(draft, former, 'declined');
    if (!steps.some(step => step.authorId === former))
      releaseJobs(draft, former);
    draft.nudge('takenOver', [former]);
  }

  const own = member.id === emergency.requesterId;
  const there =
    own ||
    steps.some(
      step => step.authorId === member.id && step.type !== 'called112'
    );
  draft.edit(emergency, {
    status: 'accepted',
    handlerId: member.id,
    acceptedAt: emergency.acceptedAt ?? draft.now,
    arrivalDueAt: there ? null : draft.now + TIMING.arrival,
    arrivalOverdue: 0,
  });
  if (!handlers.some(({ memberId }) => memberId === member.id))
    draft.add(handlers, { memberId: member.id });
  draft.mark(former ? 'tookOver' : 'accepted', member.id, former);
  recordAnswer(draft, member.id, 'accepted');
  // Someone who takes their own emergency is still alone with the pupil.
  endCallOuts(draft, own ? ['relief'] : ['sos', 'relief'], member.id);
  coverFirstAid(draft, member.id);
}

function callsFor({ rescue }: Draft, member: Member): CallOutRow[] {
  const mine = openAlerts(stateOf(rescue), member.id);
  return rescue.callOuts.filter(({ id }) =>
    mine.some(alert => alert.callOutId === id)
  );
}

/** Ends the member's call-outs, except relief and jobs, which need more than coming. */
function recordComing(draft: Draft, member: Member): void {
  const answeredKinds = callsFor(draft, member)
    .map(callOut => callOut.kind)
    .filter(kind => kind !== 'relief' && !isJobKind(kind));
  recordAnswer(draft, member.id, 'accepted');
  endCallOuts(draft, answeredKinds, member.id);
}

function startJob(draft: Draft, member: Member, kind: JobKind): void {
  assignJob(draft, kind, member.id);
  draft.mark(kind === 'aed' ? 'bringingAed' : 'givingFirstAid', member.id);
}

export function markSeen(draft: Draft, member: Member): void {
  if (!isActive(draft.rescue.emergency)) return;
  for (const alert of alertsFor(draft, member.id)) {
    if (alert.state !== 'notified' && alert.state !== 'failed') continue;
    touch(draft, alert);
    draft.setAlertState(alert, 'seen');
  }
}

/** Accepts every open call-out that alerts `member`. */
export function accept(draft: Draft, member: Member): void {
  const { emergency, callOuts, handlers } = draft.rescue;
  const isHandler =
    emergency.status === 'accepted' && emergency.handlerId === member.id;
  const wonLaterCall =
    hasAnswered(draft, member, 'accepted') &&
    callOuts.some(callOut => callOut.answeredById === member.id) &&
    !handlers.some(({ memberId }) => memberId === member.id);
  const callOutKinds = callsFor(draft, member).map(callOut => callOut.kind);
  if (isHandler || (wonLaterCall && !callOutKinds.length)) return;
  permit(draft, member, 'accept');

  const jobKinds = callOutKinds.filter(isJobKind);
  if (emergency.status === 'open' || callOutKinds.includes('relief'))
    putInCharge(draft, member);
  else if (!jobKinds.length) return comeToo(draft, member);
  recordComing(draft, member);
  jobKinds.forEach(kind => startJob(draft, member, kind));
}

export function comeToo(draft: Draft, member: Member): void {
  if (hasAnswered(draft, member, 'accepted')) return;
  permit(draft, member, 'coming');
  recordComing(draft, member);
  coverFirstAid(draft, member.id);
  draft.mark('coming', member.id);
}

export function takeJob(
  draft: Draft,
  member: Member,
  { kind }: { kind: JobKind }
): void {
  const { emergency, jobs } = draft.rescue;
  if (
    isActive(emergency) &&
    jobs.some(job => job.kind === kind && job.takenById === member.id)
  )
    return;
  permit(draft, member, `job.${kind}`);
  // While nobody is in charge, the others must keep ringing.
  if (emergency.status === 'open') recordAnswer(draft, member.id, 'accepted');
  else recordComing(draft, member);
  startJob(draft, member, kind);
}

export function decline(draft: Draft, member: Member): void {
  if (hasAnswered(draft, member, 'declined')) return;
  permit(draft, member, 'decline');
  const wasComing =
    alertsFor(draft, member.id).some(alert => alert.state === 'accepted') ||
    draft.rescue.jobs.some(job => job.takenById === member.id);
  const ringing = ringingAlerts(stateOf(draft.rescue), member.id);
  // Declining a new call-out does not withdraw an earlier acceptance.
  if (wasComing && ringing.length)
    return recordAnswer(draft, member.id, 'declined', ringing);
  recordAnswer(draft, member.id, 'declined');
  if (wasComing) recordWithdrawal(draft, member.id);
}

export function takeOver(draft: Draft, member: Member): void {
  const { status, handlerId } = draft.rescue.emergency;
  if (status === 'accepted' && handlerId === member.id) return;
  permit(draft, member, 'takeOver');
  putInCharge(draft, member);
  recordComing(draft, member);
}
