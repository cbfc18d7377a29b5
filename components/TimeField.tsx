import type { ReactElement } from 'react';
import type { FieldProps } from './FieldFrame';
import { LazyPicker } from './pickers/LazyPicker';
import { PickerField } from './pickers/PickerField';

/** Its value is a time of day such as 08:00. */
export function TimeField(field: FieldProps<string>): ReactElement {
  return (
    <PickerField {...field} scroll text={field.value}>
      {draft => <LazyPicker kind="time" {...draft} />}
    </PickerField>
  );
}
