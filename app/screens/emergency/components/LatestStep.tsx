import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STEP_ICONS } from '@/components/emergency/timelineEntries';
import type { Step } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { Line } from './Line';

export function LatestStep({
  step: { type, authorName, createdAt },
}: {
  step: Step;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Line
      icon={STEP_ICONS[type]}
      tone="neutral"
      title={t('emergency.timeline.latest', {
        step: t(`vocabulary.step.${type}`),
      })}
      detail={`${format.time(createdAt)} · ${authorName}`}
    />
  );
}
