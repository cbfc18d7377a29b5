import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';

const TAB_ICONS: Record<string, [resting: IconName, chosen: IconName]> = {
  Home: ['home-outline', 'home'],
  Log: ['clipboard-text-clock-outline', 'clipboard-text-clock'],
  Admin: ['shield-account-outline', 'shield-account'],
  Settings: ['cog-outline', 'cog'],
};

/** Material's navigation bar on a phone, and its rail on a desktop. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        rail ? styles.rail : styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          backgroundColor: colors.elevation.level2,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const chosen = index === state.index;
        const color = chosen
          ? colors.onPrimaryContainer
          : colors.onSurfaceVariant;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, rail ? styles.railTab : styles.barTab]}
          >
            <View
              style={[
                styles.pill,
                chosen && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Icon
                source={TAB_ICONS[name][Number(chosen)]}
                size={24}
                color={color}
              />
            </View>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.label, chosen && styles.chosen, { color }]}
            >
              {descriptors[key].options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { gap: SPACE.sm, paddingTop: SPACE.md, borderRightWidth: 1 },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS,
    outlineOffset: -2,
  },
  barTab: { flex: 1, minHeight: 56 },
  railTab: { width: 95, minHeight: 64 },
  pill: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    borderRadius: SPACE.lg,
    overflow: 'hidden',
  },
  label: { letterSpacing: 0 },
  chosen: { fontWeight: '700' },
});
