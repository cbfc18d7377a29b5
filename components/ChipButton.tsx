import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function ChipButton({
  label,
  icon,
  selected = false,
  role = 'button',
  onPress,
  style,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const color = selected ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.primary : colors.surface,
          borderColor: selected ? colors.primary : colors.outline,
        },
        style,
      ]}
    >
      {icon && (
        <Icon source={selected ? 'check' : icon} size={18} color={color} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
