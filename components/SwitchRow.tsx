import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Muted } from './Muted';
import { Touchable } from './Touchable';

interface Props extends FieldProps<boolean> {
  icon?: IconName;
  disabled?: boolean;
  /** A change is on its way to the server. */
  busy?: boolean;
  /** Looks fixed, yet still takes a press, so that it can say why. */
  locked?: boolean;
  compact?: boolean;
}

/** The whole row is the switch. */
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
  const thumb = value ? colors.onPrimary : colors.outline;
  return (
    <FieldFrame error={error} style={style}>
      <Touchable
        role="switch"
        aria-checked={value}
        aria-busy={busy}
        disabled={disabled}
        onPress={() => !busy && onChange(!value)}
        style={[styles.row, compact && styles.compact]}
      >
        {icon && (
          <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
        )}
        <View style={styles.text}>
          <Text
            variant={compact ? 'labelMedium' : 'bodyLarge'}
            style={compact && styles.tight}
          >
            {label}
          </Text>
          {hint ? (
            <Muted variant="bodySmall" style={compact && styles.tight}>
              {hint}
            </Muted>
          ) : null}
        </View>
        <View
          style={[
            styles.track,
            (disabled || locked) && styles.disabled,
            {
              alignItems: value ? 'flex-end' : 'flex-start',
              backgroundColor: value ? colors.primary : colors.surfaceVariant,
              borderColor: value ? colors.primary : colors.outline,
            },
          ]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={thumb} />
          ) : (
            <View
              style={[
                value ? styles.on : styles.off,
                { backgroundColor: thumb },
              ]}
            >
              {value && (
                <Icon
                  source={locked ? 'lock' : 'check'}
                  size={16}
                  color={colors.primary}
                />
              )}
            </View>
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
  compact: { width: 168, gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  tight: { textAlign: 'right', letterSpacing: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    padding: 2,
    borderRadius: 16,
    borderWidth: 2,
  },
  disabled: { opacity: 0.5 },
  on: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  off: { width: 16, height: 16, borderRadius: 8, marginLeft: SPACE.xs },
});
