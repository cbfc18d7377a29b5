import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Switch, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Muted } from './Muted';
import { Touchable } from './Touchable';

interface Props extends FieldProps<boolean> {
  icon?: IconName;
  disabled?: boolean;
  /** A change request is pending. */
  busy?: boolean;
  /** Appears disabled but still calls `onChange`, which can explain why. */
  locked?: boolean;
  compact?: boolean;
}

// Removes the switch from a browser's tab order. React Native has no type for it.
const INERT = { inert: true };

/** The row handles input and accessibility; the switch only shows `value`. */
export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  error,
  disabled,
  busy,
  locked,
  compact,
  style,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <FieldFrame error={error} style={style}>
      <Touchable
        role="switch"
        aria-checked={value}
        aria-busy={busy}
        disabled={disabled}
        onPress={() => !busy && onChange(!value)}
        style={[styles.row, compact && styles.compactRow]}
      >
        {icon && (
          <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
        )}
        <View style={styles.text}>
          <Text
            variant={compact ? 'labelMedium' : 'bodyLarge'}
            style={compact && styles.compactText}
          >
            {label}
          </Text>
          {hint ? (
            <Muted variant="bodySmall" style={compact && styles.compactText}>
              {hint}
            </Muted>
          ) : null}
        </View>
        <View
          aria-hidden
          {...INERT}
          style={[styles.indicator, (disabled || locked) && styles.disabled]}
        >
          {busy ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Switch value={value} />
          )}
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: SPACE.sm,
  },
  compactRow: { width: 172, gap: SPACE.sm, paddingRight: SPACE.sm },
  compactText: { textAlign: 'right', letterSpacing: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
  indicator: { minWidth: TARGET, alignItems: 'center', pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
