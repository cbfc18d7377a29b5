import type { ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { ChipSet, type ChipProps } from './ChipSet';

/** One of a few options. */
export function ChoiceChips<Value>({
  value,
  onChange,
  ...chips
}: ChipProps<Value> & FieldBinding<Value>): ReactElement {
  return (
    <ChipSet
      {...chips}
      role="radio"
      isChecked={option => option === value}
      onPress={onChange}
    />
  );
}
