import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { Muted } from './Muted';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
}

interface Props extends Omit<Option<unknown>, 'value'> {
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
}

const MARK_ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
};

export function ChoiceRow({
  role,
  label,
  description,
  icon,
  checked,
  onPress,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        source={MARK_ICONS[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? colors.primary : colors.onSurfaceVariant}
      />
      <View style={styles.text}>
        <Text variant="bodyLarge">{label}</Text>
        {description ? <Muted variant="bodySmall">{description}</Muted> : null}
      </View>
      {icon && <Icon source={icon} size={24} color={colors.onSurfaceVariant} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.xs,
    borderRadius: SPACE.sm,
    outlineOffset: -2,
  },
  text: { flex: 1 },
});
