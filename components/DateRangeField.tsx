import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { FieldProps } from './FieldFrame';
import { isAcceptable, type DayRange } from './pickers/days';
import { LazyPicker } from './pickers/LazyPicker';
import { PickerField } from './pickers/PickerField';

/** Both days are included; giving one day alone means just that day. */
export function DateRangeField({
  onChange,
  ...field
}: FieldProps<DayRange>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = [...new Set([field.value.from, field.value.to])].filter(
    day => day !== null
  );

  function check({ from, to }: DayRange): string | undefined {
    if (!isAcceptable(from) || !isAcceptable(to)) return t('common.notADay');
    return isAcceptable(to, from) ? undefined : t('common.range.backwards');
  }

  return (
    <PickerField
      {...field}
      icon="calendar-range"
      text={days.map(format.calendarDate).join(' – ')}
      check={check}
      onChange={({ from, to }) =>
        onChange({ from: from ?? to, to: to ?? from })
      }
      onClear={() => onChange({ from: null, to: null })}
    >
      {draft => <LazyPicker kind="range" {...draft} />}
    </PickerField>
  );
}
