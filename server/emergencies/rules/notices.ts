import type { Notice } from '@/contract/emergency';
import { isActive } from '@/contract/rescueRules';
import { isJobKind, type JobKind, type Tier } from '@/contract/vocabulary';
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
export function listNotices(rescue: Rescue, roster: Roster): Notice[] {
  if (!isActive(rescue.emergency)) return [];
  const callOuts = openCallOuts(rescue).filter(({ kind }) => !isJobKind(kind));
  const hasTier = (tier: Tier): boolean =>
    callOuts.some(callOut => callOut.tier === tier);

  function getJobNotice(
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
    hasTier('nobody') && 'nobodyAlerted',
    callOuts.some(callOut => hasGoneUnanswered(rescue, callOut)) &&
      'nobodyAnswered',
    hasTier('administrators') && 'noResponderOnDuty',
    getJobNotice('aed', 'noAedOfficer', 'sendForAed'),
    getJobNotice('firstAid', 'noFirstAider', 'sendForFirstAider'),
    hasTier('offShift') && 'offShiftOnly',
  ];
  return notices.filter(notice => notice !== false);
}
