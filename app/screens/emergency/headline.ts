import type { TFunction } from 'i18next';
import { respondersOf } from '@/components/emergency/responders';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Emergency, Notice } from '@/contract/emergency';
import { HELP_KINDS } from '@/contract/vocabulary';

interface Headline {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string[];
}

const NOBODY_COMES: Notice[] = [
  'nobodyAlerted',
  'nobodyAnswered',
  'noResponderOnDuty',
];

export function nobodyComes({ notices }: Emergency): Notice[] {
  return notices.filter(notice => NOBODY_COMES.includes(notice));
}

function texts(...parts: (string | false | null)[]): string[] {
  return parts.filter((part): part is string => !!part);
}

function getHandlerTitle(
  { handlerId, handlerName }: Emergency,
  memberId: string,
  t: TFunction
): string {
  if (handlerId === memberId) return t('emergency.headline.yours');
  if (!handlerName) return t('emergency.headline.taken');
  return t('emergency.headline.takenBy', { name: handlerName });
}

function getHandlerHeadline(
  emergency: Emergency,
  memberId: string,
  t: TFunction
): Headline {
  const { handlerId, requesterId, steps, milestones, callOuts } = emergency;
  const hasArrived =
    handlerId === requesterId || steps.some(step => step.type === 'arrived');
  const awaitsRelief = callOuts.some(
    ({ open, kind }) => open && kind === 'relief'
  );
  const showsProgress =
    handlerId !== memberId &&
    !!requesterId &&
    !emergency.arrivalOverdue &&
    !awaitsRelief;
  const wasReplaced =
    milestones.findLast(({ type }) => type === 'tookOver')?.subjectId ===
    memberId;
  const isAssigned = (id: string): boolean =>
    id === handlerId || emergency.jobs.some(job => job.takenById === id);
  const coming = respondersOf(emergency).filter(
    alert => alert.state === 'accepted' && !isAssigned(alert.memberId)
  );
  const othersComing = coming.filter(alert => alert.memberId !== memberId);
  return {
    icon: awaitsRelief ? 'account-switch' : 'account-check',
    tone: awaitsRelief ? 'warning' : 'success',
    title: getHandlerTitle(emergency, memberId, t),
    details: texts(
      wasReplaced && t('emergency.headline.takenFromYou'),
      showsProgress &&
        t(`emergency.headline.${hasArrived ? 'arrived' : 'onTheWay'}`),
      othersComing.length < coming.length &&
        t('emergency.headline.youAreComing'),
      othersComing.length > 0 &&
        t('emergency.headline.comingToo', {
          count: othersComing.length,
          name: othersComing[0]?.memberName,
        })
    ),
  };
}

/** The one sentence that says whether help is coming, and who. */
export function headlineOf(
  emergency: Emergency,
  memberId: string,
  t: TFunction
): Headline {
  const { status, notices, callOuts, outcome, allClearAt, drill } = emergency;
  if (status === 'closed' || status === 'cancelled') {
    return {
      icon: 'bell-off',
      tone: 'neutral',
      title: t(`emergency.headline.${status}`),
      details: texts(outcome && t(`vocabulary.outcome.${outcome}`)),
    };
  }
  if (allClearAt) {
    return {
      icon: 'shield-check',
      tone: 'success',
      title: t('emergency.headline.allClear'),
      details: [getHandlerHeadline(emergency, memberId, t).title],
    };
  }

  const say = (notice: Notice): string =>
    t(`emergency.notice.${notice}`, { context: drill ? 'drill' : undefined });
  const offShift = notices.includes('offShiftOnly');
  const calls = texts(
    ...HELP_KINDS.map(
      kind =>
        callOuts.some(call => call.open && call.kind === kind) &&
        t(`emergency.calling.${kind}`)
    ),
    offShift && say('offShiftOnly')
  );
  const help =
    status === 'accepted' && getHandlerHeadline(emergency, memberId, t);
  const [worst, ...rest] = nobodyComes(emergency).map(say);

  if (worst)
    return {
      icon: 'alert-octagon',
      tone: 'danger',
      title: worst,
      details: texts(...rest, help && help.title, ...calls),
    };
  if (help)
    return { ...help, details: texts(help.details.join(' '), ...calls) };
  return {
    icon: 'bell-ring',
    tone: 'warning',
    title: t('emergency.headline.ringing'),
    details: calls,
  };
}
