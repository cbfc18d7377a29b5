import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/IconLine';
import { ROLE_ICONS } from '@/constants/theme';
import type { Emergency, Job } from '@/contract/emergency';
import { HELP_KINDS } from '@/contract/vocabulary';
import { useFormat } from '@/hooks/useFormat';

function JobLine({
  job: { kind, doneAt, takenByName: name },
}: {
  job: Job;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pending = name
    ? t(`emergency.job.${kind}.taken`, { name })
    : t(`emergency.job.${kind}.needed`);
  return (
    <IconLine
      icon={ROLE_ICONS[kind]}
      tone={doneAt || name ? 'neutral' : 'danger'}
    >
      {doneAt
        ? t('emergency.job.aedArrived', { time: format.time(doneAt) })
        : pending}
    </IconLine>
  );
}

/** Who is in charge, and whatever the rescue still waits for. */
export function Progress({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation();
  const { handlerId, handlerName: name, callOuts, notices, jobs } = emergency;
  const calling = HELP_KINDS.filter(kind =>
    callOuts.some(callOut => callOut.open && callOut.kind === kind)
  );

  return (
    <>
      {name ? (
        <IconLine strong icon="account-check" tone="success">
          {t('emergency.headline.takenBy', { name })}
        </IconLine>
      ) : (
        <IconLine strong icon="bell-ring" tone="danger">
          {t('overview.nobodyInCharge')}
        </IconLine>
      )}
      {calling.map(kind => (
        <IconLine key={kind} strong icon="bell-ring" tone="danger">
          {t(`emergency.calling.${kind}`)}
        </IconLine>
      ))}
      {notices.map(notice => (
        <IconLine
          key={notice}
          icon="alert-circle"
          tone={notice === 'offShiftOnly' ? 'warning' : 'danger'}
        >
          {t(`emergency.notice.${notice}`, {
            context: emergency.drill ? 'drill' : undefined,
          })}
        </IconLine>
      ))}
      {emergency.arrivalOverdue && (
        <IconLine icon="clock-alert" tone="warning">
          {t('emergency.prompt.noArrival', { name })}
        </IconLine>
      )}
      {jobs
        .filter(job => job.kind === 'aed' || job.takenById !== handlerId)
        .map(job => (
          <JobLine key={job.kind} job={job} />
        ))}
      {emergency.allClearAt && (
        <IconLine icon="shield-check" tone="success">
          {t('emergency.headline.allClear')}
        </IconLine>
      )}
    </>
  );
}
