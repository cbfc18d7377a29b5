import type { Notice } from '@/contract/emergency';
import { isActive } from '@/contract/rescueRules';
import type { JobKind, Tier } from '@/contract/vocabulary';
import type { Roster } from '../../recipients/roster';
import type { CallOutRow, Rescue } from '../record';
import { alertsOf, noneCanCome, openCallOuts } from './callOuts';
import { openJobs } from './jobs';

/** Administrators who were alerted because of it do not change the answer. */
function hasGoneUnanswered(rescue: Rescue, callOut: CallOutRow): boolean {
  const firstCalled = alertsOf(rescue, callOut).filter(
    alert => alert.role !== 'administrator' || callOut.tier === 'administrators'
  );
  return (
    callOut.tier !== 'nobody' &&
    (callOut.resendDueAt === null || noneCanCome(firstCalled))
  );
}

/** What the people at the scene must know about the help that is not coming. */
export function noticesOf(rescue: Rescue, roster: Roster): Notice[] {
  if (!isActive(rescue.emergency)) return [];
  const calls = openCallOuts(rescue).filter(
    ({ kind }) => kind !== 'aed' && kind !== 'firstAid'
  );
  const wentTo = (tier: Tier): boolean =>
    calls.some(callOut => callOut.tier === tier);

  function jobNotice(
    kind: JobKind,
    noOfficer: Notice,
    notTaken: Notice
  ): Notice | false {
    const job = openJobs(rescue).find(open => open.kind === kind);
    if (!job) return false;
    if (
      !rescue.alerts.some(alert =>
        roster.byId.get(alert.memberId)!.roles.includes(kind)
      )
    )
      return noOfficer;
    return job.escalatedAt !== null && notTaken;
  }

  const notices: (Notice | false)[] = [
    wentTo('nobody') && 'nobodyAlerted',
    calls.some(callOut => hasGoneUnanswered(rescue, callOut)) &&
      'nobodyAnswered',
    wentTo('administrators') && 'noResponderOnDuty',
    jobNotice('aed', 'noAedOfficer', 'sendForAed'),
    jobNotice('firstAid', 'noFirstAider', 'sendForFirstAider'),
    wentTo('offShift') && 'offShiftOnly',
  ];
  return notices.filter(notice => notice !== false);
}
