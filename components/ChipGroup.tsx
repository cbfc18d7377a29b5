import type { ReactElement } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { ChipSet, type ChipProps } from './ChipSet';
import { toggled } from './toggled';

/** Any number of a few options. */
export function ChipGroup<Value>({
  value,
  onChange,
  ...chips
}: ChipProps<Value> & FieldBinding<Value[]>): ReactElement {
  return (
    <ChipSet
      {...chips}
      role="checkbox"
      isChecked={option => value.includes(option)}
      onPress={option => onChange(toggled(value, option))}
    />
  );
}
