import { randomUUID } from 'node:crypto';
import { TIMING } from '@/contract/limits';
import { isUnanswered } from '@/contract/rescueRules';
import type { CallOutKind, Level, Role } from '@/contract/vocabulary';
import {
  ROLES_BY_LEVEL,
  administrators,
  chooseRecipients,
  type Recipient,
} from '../../recipients/choose';
import { wallTime } from '../../shifts/duty';
import type { Draft } from '../draft';
import type { AlertRow, CallOutRow, Rescue } from '../record';

function rolesFor(kind: CallOutKind, level: Level): Role[] {
  switch (kind) {
    case 'medicine':
      return ['medicine'];
    case 'backup':
      return ['firstAid'];
    // A job's officers have been tried, which leaves the administrators.
    case 'aed':
    case 'firstAid':
      return [];
    default:
      return ROLES_BY_LEVEL[level];
  }
}

function getExcludedMemberIds(
  { emergency, alerts }: Rescue,
  { kind, callerId }: Pick<CallOutRow, 'kind' | 'callerId'>
): string[] {
  const coming =
    kind === 'backup' ? alerts.filter(alert => alert.state === 'accepted') : [];
  return [
    callerId,
    emergency.requesterId,
    emergency.handlerId ?? '',
    ...coming.map(alert => alert.memberId),
  ];
}

export function openCallOuts({ callOuts }: Rescue): CallOutRow[] {
  return callOuts.filter(callOut => callOut.endedAt === null);
}

export function hasOpenCallOut(rescue: Rescue, kind: CallOutKind): boolean {
  return openCallOuts(rescue).some(callOut => callOut.kind === kind);
}

/** A drill that a real SOS has silenced starts no call-out by itself. */
export function isSilencedDrill({ milestones }: Rescue): boolean {
  return milestones.some(({ type }) => type === 'drillGaveWay');
}

/** Whether a responder who is no longer coming may be replaced by a new call-out. */
export function mayCallReplacement(rescue: Rescue): boolean {
  return rescue.emergency.allClearAt === null && !isSilencedDrill(rescue);
}

export function alertsOf({ alerts }: Rescue, callOut: CallOutRow): AlertRow[] {
  return alerts.filter(alert => alert.callOutId === callOut.id);
}

export function noneCanCome(alerts: AlertRow[]): boolean {
  return alerts.every(
    ({ state }) => state === 'declined' || state === 'failed'
  );
}

/** Do-not-disturb holds for repeats too, except for the last resort. */
export function mayDisturb({ roster }: Draft, alert: AlertRow): boolean {
  const person = roster.byId.get(alert.memberId)!;
  return (
    person.active && (alert.role === 'administrator' || !person.doNotDisturb)
  );
}

function alertPeople(
  draft: Draft,
  callOut: CallOutRow,
  recipients: Recipient[]
): void {
  for (const { memberId, role } of recipients) {
    const alert = draft.add(draft.rescue.alerts, {
      callOutId: callOut.id,
      memberId,
      id: randomUUID(),
      role,
      state: 'notified',
      version: draft.version,
      updatedAt: draft.now,
      reachedAt: null,
      seenAt: null,
      answeredAt: null,
      pushOwed: 1,
    });
    draft.changedAlerts.add(alert);
    draft.toRing.add(alert);
  }
}

function noteEscalation(draft: Draft): void {
  const { emergency } = draft.rescue;
  draft.keep(emergency, { escalatedAt: emergency.escalatedAt ?? draft.now });
}

export function startCallOut(
  draft: Draft,
  kind: CallOutKind,
  callerId: string
): void {
  const { rescue, roster, now } = draft;
  const { tier, recipients } = chooseRecipients(roster.staff, {
    roles: rolesFor(kind, rescue.emergency.level),
    siteId: rescue.emergency.siteId,
    at: wallTime(now, roster.timeZone),
    except: getExcludedMemberIds(rescue, { kind, callerId }),
  });
  const callOut = draft.add(rescue.callOuts, {
    id: randomUUID(),
    position: rescue.callOuts.length,
    kind,
    tier,
    callerId,
    answeredById: null,
    createdAt: now,
    endedAt: null,
    resendDueAt: now + TIMING.resend,
    escalationDueAt: now + TIMING.escalation,
  });
  draft.summaryChanged = true;
  alertPeople(draft, callOut, recipients);
  if (tier === 'administrators') noteEscalation(draft);
}

/** Stops the ringing of the open call-outs of these kinds, or of all. */
export function endCallOuts(
  draft: Draft,
  kinds?: CallOutKind[],
  answeredById: string | null = null
): void {
  for (const callOut of openCallOuts(draft.rescue)) {
    if (kinds && !kinds.includes(callOut.kind)) continue;
    draft.edit(callOut, {
      answeredById,
      endedAt: draft.now,
      resendDueAt: null,
      escalationDueAt: null,
    });
  }
}

/** Resends after a minute, and turns to the administrators after two. */
export function chaseCallOut(draft: Draft, callOut: CallOutRow): void {
  const { rescue, roster } = draft;
  const alerts = alertsOf(rescue, callOut);

  if (draft.isDue(callOut.resendDueAt)) {
    draft.edit(callOut, { resendDueAt: null });
    const again = alerts.filter(
      alert => isUnanswered(alert) && mayDisturb(draft, alert)
    );
    again.forEach(alert => draft.ring(alert));
    if (again.length) draft.mark('resent');
  }

  const overdue = draft.isDue(callOut.escalationDueAt);
  if (!overdue && !noneCanCome(alerts)) return;

  const lastResort = administrators(
    roster.staff,
    getExcludedMemberIds(rescue, callOut)
  );
  const fresh = lastResort.filter(
    ({ memberId }) => !alerts.some(alert => alert.memberId === memberId)
  );
  const again = alerts.filter(
    alert =>
      overdue &&
      isUnanswered(alert) &&
      lastResort.some(({ memberId }) => memberId === alert.memberId)
  );
  if (overdue) draft.keep(callOut, { escalationDueAt: null });
  alertPeople(draft, callOut, fresh);
  again.forEach(alert => draft.ring(alert));
  if (fresh.length || again.length) {
    noteEscalation(draft);
    draft.mark('escalated');
  }
}
