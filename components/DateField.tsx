import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import type { FieldProps } from './FieldFrame';
import { LazyPicker } from './pickers/LazyPicker';
import { PickerField } from './pickers/PickerField';

interface Props extends FieldProps<string | null> {
  min?: string;
  clearable?: boolean;
}

/** Its value is a calendar day such as 2027-07-02. */
export function DateField({ min, clearable, ...field }: Props): ReactElement {
  const format = useFormat();
  return (
    <PickerField
      {...field}
      icon="calendar"
      text={field.value ? format.calendarDate(field.value) : undefined}
      onClear={clearable ? () => field.onChange(null) : undefined}
    >
      {draft => <LazyPicker kind="day" min={min} {...draft} />}
    </PickerField>
  );
}
