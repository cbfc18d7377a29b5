import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Period } from '@/contract/log';
import { DateRangeField } from './DateRangeField';

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  style?: StyleProp<ViewStyle>;
}

export function PeriodFilter({
  value: { from = null, to = null },
  onChange,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DateRangeField
      label={t('log.dates')}
      value={{ from, to }}
      onChange={days =>
        onChange({ from: days.from ?? undefined, to: days.to ?? undefined })
      }
      style={style}
    />
  );
}
