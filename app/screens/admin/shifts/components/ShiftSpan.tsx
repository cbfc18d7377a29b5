import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '@/components/IconLine';
import type { Shift } from '@/contract/shift';

/** Says so when a shift does not end on the day that it starts. */
export function ShiftSpan({
  start,
  end,
}: Pick<Shift, 'start' | 'end'>): ReactElement | null {
  const { t } = useTranslation();
  if (start < end) return null;
  return start === end ? (
    <IconLine icon="hours-24" tone="primary">
      {t('shifts.wholeDay', { end })}
    </IconLine>
  ) : (
    <IconLine icon="weather-night" tone="primary">
      {t('shifts.overnight', { end })}
    </IconLine>
  );
}
