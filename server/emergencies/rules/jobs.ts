import { TIMING } from '@/contract/limits';
import { JOB_KINDS, type JobKind } from '@/contract/vocabulary';
import type { Roster } from '../../recipients/roster';
import type { Draft } from '../draft';
import type { AlertRow, JobRow, Rescue } from '../record';
import {
  endCallOuts,
  hasOpenCallOut,
  isSilencedDrill,
  mayDisturb,
  noneCanCome,
  startCallOut,
} from './callOuts';

export function openJobs({ jobs }: Rescue): JobRow[] {
  return jobs.filter(job => job.takenById === null && job.doneAt === null);
}

export function assignJob(draft: Draft, kind: JobKind, memberId: string): void {
  const job = openJobs(draft.rescue).find(open => open.kind === kind);
  if (!job) return;
  draft.edit(job, {
    takenById: memberId,
    takenAt: draft.now,
    reminderDueAt: null,
  });
  endCallOuts(draft, [kind], memberId);
}

/** A first aider who is on the way need not also say that they give first aid. */
export function coverFirstAid(draft: Draft, memberId: string): void {
  if (draft.roster.byId.get(memberId)!.roles.includes('firstAid'))
    assignJob(draft, 'firstAid', memberId);
}

export function createJobs(draft: Draft): void {
  const { emergency, jobs, steps } = draft.rescue;
  const aedUsedAt =
    steps.find(step => step.type === 'aedUsed')?.createdAt ?? null;
  for (const kind of JOB_KINDS) {
    draft.add(jobs, {
      kind,
      takenById: null,
      takenAt: null,
      doneAt: kind === 'aed' ? aedUsedAt : null,
      reminderDueAt: null,
      escalationDueAt: draft.now + TIMING.escalation,
      escalatedAt: null,
    });
  }
  if (emergency.handlerId && !hasOpenCallOut(draft.rescue, 'relief'))
    coverFirstAid(draft, emergency.handlerId);
}

/** Opens again the jobs of someone who is not coming after all. */
export function releaseJobs(draft: Draft, memberId: string): void {
  for (const job of draft.rescue.jobs) {
    if (job.takenById === memberId && job.doneAt === null) {
      draft.edit(job, { takenById: null, takenAt: null, escalatedAt: null });
    }
  }
}

export function finishAedJob(draft: Draft, memberId: string): void {
  const job = draft.rescue.jobs.find(({ kind }) => kind === 'aed');
  if (job?.doneAt !== null) return;
  draft.edit(job, { doneAt: draft.now, reminderDueAt: null });
  endCallOuts(draft, ['aed'], memberId);
}

/** The latest alert of each alerted person who holds the job's role. */
function officerAlerts(
  { alerts }: Rescue,
  roster: Roster,
  kind: JobKind
): AlertRow[] {
  const officers = alerts.filter(alert =>
    roster.byId.get(alert.memberId)!.roles.includes(kind)
  );
  return [...new Map(officers.map(alert => [alert.memberId, alert])).values()];
}

/** The open jobs, once the alarm that asked for them has stopped. */
export function jobsToChase(rescue: Rescue): JobRow[] {
  if (rescue.emergency.status !== 'accepted') return [];
  const isRinging =
    hasOpenCallOut(rescue, 'sos') || hasOpenCallOut(rescue, 'worse');
  return isRinging || isSilencedDrill(rescue) ? [] : openJobs(rescue);
}

export function chaseJob(draft: Draft, job: JobRow): void {
  const { rescue, roster, now } = draft;
  const officers = officerAlerts(rescue, roster, job.kind);

  if (
    job.escalatedAt === null &&
    (draft.isDue(job.escalationDueAt) || noneCanCome(officers))
  ) {
    draft.edit(job, { escalatedAt: now });
    draft.mark(`${job.kind}Escalated`);
    startCallOut(draft, job.kind, rescue.emergency.requesterId);
  }

  const toRemind = officers.filter(
    alert => alert.state !== 'declined' && mayDisturb(draft, alert)
  );
  const due = draft.isDue(job.reminderDueAt);
  if (due)
    draft.nudge(
      `${job.kind}Needed`,
      toRemind.map(alert => alert.memberId)
    );
  if (due || (job.reminderDueAt === null && toRemind.length)) {
    draft.keep(job, {
      reminderDueAt: toRemind.length ? now + TIMING.jobReminder : null,
    });
  }
}
