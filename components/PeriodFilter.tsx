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

export function PeriodFilter({ value, onChange, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DateRangeField
      label={t('log.dates')}
      value={{ from: value.from ?? null, to: value.to ?? null }}
      onChange={days =>
        onChange({ from: days.from ?? undefined, to: days.to ?? undefined })
      }
      style={style}
    />
  );
}
