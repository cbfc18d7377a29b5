import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FieldProps } from '../FieldFrame';
import { TextField } from '../TextField';
import { readDay, writeDay, type Day } from './days';

/** Fits a whole date at a font scale of 1. */
const MIN_WIDTH = 120;

export function DayInput({
  value,
  onChange,
  ...field
}: FieldProps<Day>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState({ given: value, text: writeDay(value) });
  // A day picked from the calendar replaces the text; one just typed does not.
  if (typed.given !== value) {
    setTyped({
      given: value,
      text: readDay(typed.text) === value ? typed.text : writeDay(value),
    });
  }
  return (
    <TextField
      {...field}
      inputMode="numeric"
      placeholder={t('common.dayFormat')}
      value={typed.text}
      onChange={text => {
        setTyped({ given: value, text });
        onChange(readDay(text));
      }}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}
    />
  );
}
