import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '@/constants/theme';
import { ChipButton } from './ChipButton';
import type { Choices } from './ChoiceList';
import type { Option } from './ChoiceRow';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Muted } from './Muted';

export interface ChipProps<Value> extends Omit<
  FieldProps<unknown>,
  'value' | 'onChange'
> {
  options: readonly Option<Value>[];
  hideLabel?: boolean;
  groupStyle?: StyleProp<ViewStyle>;
  getChipStyle?: (index: number) => StyleProp<ViewStyle>;
}

export function ChipSet<Value>({
  role,
  label,
  hideLabel,
  options,
  isChecked,
  onPress,
  error,
  hint,
  style,
  groupStyle,
  getChipStyle,
}: ChipProps<Value> & Choices<Value>): ReactElement {
  return (
    <FieldFrame {...{ error, hint, style }}>
      {!hideLabel && (
        <Muted variant="labelLarge" style={styles.label}>
          {label}
        </Muted>
      )}
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        style={[styles.chips, groupStyle]}
      >
        {options.map(({ value, ...option }, index) => (
          <ChipButton
            key={String(value)}
            role={role}
            {...option}
            selected={isChecked(value)}
            onPress={() => onPress(value)}
            style={getChipStyle?.(index)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
