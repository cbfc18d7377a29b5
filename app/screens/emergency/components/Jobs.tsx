import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLE_ICONS } from '@/constants/theme';
import type { Job, Notice } from '@/contract/emergency';
import type { RescueAction } from '@/contract/rescueRules';
import type { JobKind } from '@/contract/vocabulary';
import { useFormat } from '@/hooks/useFormat';
import { useSite } from '@/hooks/useSite';
import type { RescueProps } from '../hooks/useRescue';
import { Line, type LineAction } from './Line';

const JOB_NOTICES: Record<JobKind, Notice[]> = {
  aed: ['noAedOfficer', 'sendForAed'],
  firstAid: ['noFirstAider', 'sendForFirstAider'],
};

function JobLine({
  rescue,
  job: { kind, takenById, takenByName: name, doneAt },
}: RescueProps & { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { emergency, memberId, can } = rescue;
  const place = useSite(emergency.siteId)?.aedPlace;
  const icon = ROLE_ICONS[kind];
  const isAed = kind === 'aed';
  const detail =
    isAed && place ? t('emergency.job.aedPlace', { place }) : undefined;
  const notice = emergency.notices.find(each =>
    JOB_NOTICES[kind].includes(each)
  );
  const offer = (action: RescueAction, label: string): LineAction | false =>
    can[action] && {
      label,
      loading: rescue.isSending(action),
      onPress: () => rescue.start(action),
    };

  if (doneAt)
    return (
      <Line
        icon={icon}
        tone="success"
        title={t('emergency.job.aedArrived', { time: format.time(doneAt) })}
      />
    );
  // First aid goes without saying while it is the handler's, or will be.
  if (!isAed && !notice && takenById === emergency.handlerId) return null;

  const here = isAed && offer('aedArrived', t('emergency.action.aedArrived'));
  if (takenById) {
    const title = t(
      `emergency.job.${kind}.${takenById === memberId ? 'yours' : 'taken'}`,
      { name }
    );
    return (
      <Line
        icon={icon}
        tone="primary"
        title={title}
        detail={detail}
        action={here}
      />
    );
  }
  // The requester stays with the pupil, and sees the AED arrive.
  const action =
    (emergency.requesterId === memberId && here) ||
    offer(`job.${kind}`, t(`emergency.job.${kind}.take`));
  const title = notice
    ? t(`emergency.notice.${notice}`)
    : t(`emergency.job.${kind}.needed`);
  return (
    <Line
      icon={icon}
      tone={notice ? 'danger' : 'warning'}
      title={title}
      detail={detail}
      action={action}
    />
  );
}

/** Who brings what, and where it is kept. */
export function Jobs({ rescue }: RescueProps): ReactElement {
  const { t } = useTranslation();
  const { jobs, medicine, siteId } = rescue.emergency;
  const place = useSite(siteId)?.medicinePlace;
  return (
    <>
      {jobs.map(job => (
        <JobLine key={job.kind} rescue={rescue} job={job} />
      ))}
      {medicine && place ? (
        <Line
          icon={ROLE_ICONS.medicine}
          tone="medicine"
          title={t('emergency.job.medicinePlace', { place })}
        />
      ) : null}
    </>
  );
}
