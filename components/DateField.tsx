import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { FieldProps } from './FieldFrame';
import { isAcceptable, type Day } from './pickers/days';
import { LazyPicker } from './pickers/LazyPicker';
import { PickerField } from './pickers/PickerField';

interface Props extends FieldProps<Day> {
  min?: string;
  clearable?: boolean;
}

/** Its value is a calendar day such as 2027-07-02. */
export function DateField({ min, clearable, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function check(day: Day): string | undefined {
    if (!isAcceptable(day)) return t('common.notADay');
    if (!min || isAcceptable(day, min)) return undefined;
    return t('common.tooEarly', { date: format.calendarDate(min) });
  }

  return (
    <PickerField
      {...field}
      scroll
      icon="calendar"
      check={check}
      text={field.value ? format.calendarDate(field.value) : undefined}
      onClear={clearable ? () => field.onChange(null) : undefined}
    >
      {draft => <LazyPicker kind="day" min={min} {...draft} />}
    </PickerField>
  );
}
