import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { FieldProps } from './FieldFrame';
import { Muted } from './Muted';
import { LazyPicker } from './pickers/LazyPicker';
import type { DayRange } from './pickers/Picker';
import { PickerField } from './pickers/PickerField';

/** Both days are included; picking one day alone means just that day. */
export function DateRangeField({
  onChange,
  ...field
}: FieldProps<DayRange>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = [...new Set([field.value.from, field.value.to])].filter(
    day => day !== null
  );
  return (
    <PickerField
      {...field}
      icon="calendar-range"
      text={days.map(format.calendarDate).join(' – ')}
      onChange={({ from, to }) => onChange({ from, to: to ?? from })}
      onClear={() => onChange({ from: null, to: null })}
    >
      {draft => (
        <>
          <Muted>{t('common.rangeHint')}</Muted>
          <LazyPicker kind="range" {...draft} />
        </>
      )}
    </PickerField>
  );
}
