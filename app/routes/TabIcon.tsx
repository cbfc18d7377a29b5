import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { TabParams } from './types';

const TAB_ICONS: Record<
  keyof TabParams,
  { active: IconName; inactive: IconName }
> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Log: {
    active: 'clipboard-text-clock',
    inactive: 'clipboard-text-clock-outline',
  },
  Admin: { active: 'shield-account', inactive: 'shield-account-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

interface Props {
  routeName: keyof TabParams;
  focused: boolean;
  color: string;
}

/** A tab's icon, on Material's active indicator while `focused`. */
export function TabIcon({ routeName, focused, color }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { active, inactive } = TAB_ICONS[routeName];
  return (
    <View
      style={[
        styles.indicator,
        focused && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon source={focused ? active : inactive} size={24} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: SPACE.lg,
  },
});
