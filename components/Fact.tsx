import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme } from '@/constants/theme';
import { Muted } from './Muted';

interface Props {
  label: string;
  value: ReactNode;
  icon?: IconName;
}

export function Fact({ label, value, icon }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View accessible style={styles.fact}>
      {icon && <Icon source={icon} size={24} color={colors.onSurfaceVariant} />}
      <View style={styles.text}>
        <Muted variant="bodySmall">{label}</Muted>
        <Text variant="bodyLarge">{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flexShrink: 1 },
});
