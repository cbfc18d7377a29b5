import { useId, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTypedText } from '@/hooks/useTypedText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Muted } from './Muted';

type Props = FieldProps<string> &
  Omit<TextInputProps, keyof FieldProps<string>>;

export function TextField({
  label,
  value,
  onChange,
  onSubmit,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const typed = useTypedText(value, onChange);
  const helpId = useId();
  // Paper's floating label is a single line, which large text would truncate.
  const hasExternalLabel = useIsNarrow();
  const [focused, setFocused] = useState(false);
  const borderColor = error
    ? colors.error
    : focused
      ? colors.primary
      : colors.outline;
  const { maxLength, multiline } = input;
  const counter =
    maxLength && (multiline || value.length > maxLength / 2)
      ? `${value.length}/${maxLength}`
      : undefined;
  return (
    <FieldFrame {...{ error, hint, counter, helpId, style }}>
      {hasExternalLabel && (
        <Muted aria-hidden variant="labelLarge">
          {label}
        </Muted>
      )}
      <TextInput
        label={hasExternalLabel ? undefined : label}
        maxFontSizeMultiplier={2}
        aria-label={label}
        aria-invalid={!!error}
        aria-describedby={helpId}
        accessibilityHint={error ?? hint}
        {...typed}
        error={!!error}
        numberOfLines={multiline ? 3 : undefined}
        onSubmitEditing={multiline ? undefined : () => onSubmit?.()}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        underlineStyle={styles.underline}
        style={[
          styles.input,
          { backgroundColor: colors.surface, borderColor },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    borderWidth: 1,
    borderRadius: SPACE.sm,
    borderTopLeftRadius: SPACE.sm,
    borderTopRightRadius: SPACE.sm,
    overflow: 'hidden',
  },
  underline: { display: 'none' },
});
