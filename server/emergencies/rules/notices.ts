import type { Notice } from '@/contract/emergency';
import { isActive } from '@/contract/rescueRules';
import type { JobKind, Tier } from '@/contract/vocabulary';
import type { Roster } from '../../recipients/roster';
import type { Rescue } from '../record';
import { alertsOf, noneCanCome, openCallOuts } from './callOuts';
import { openJobs } from './jobs';

/** What the people at the scene must know about the help that is not coming. */
export function noticesOf(rescue: Rescue, roster: Roster): Notice[] {
  if (!isActive(rescue.emergency)) return [];
  const calls = openCallOuts(rescue).filter(
    ({ kind }) => kind !== 'aed' && kind !== 'firstAid'
  );
  const wentTo = (tier: Tier): boolean =>
    calls.some(callOut => callOut.tier === tier);
  const unanswered = calls.some(
    callOut =>
      callOut.tier !== 'nobody' &&
      (callOut.resendDueAt === null || noneCanCome(alertsOf(rescue, callOut)))
  );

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
    unanswered && 'nobodyAnswered',
    wentTo('administrators') && 'noResponderOnDuty',
    jobNotice('aed', 'noAedOfficer', 'sendForAed'),
    jobNotice('firstAid', 'noFirstAider', 'sendForFirstAider'),
    wentTo('offShift') && 'offShiftOnly',
  ];
  return notices.filter(notice => notice !== false);
}
