import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import HomeScreen from '@/app/screens/home/HomeScreen';
import { guardScreen } from '@/components/CrashGuard';
import { useAppTheme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { AdminStack } from './AdminStack';
import { Log, Settings } from './lazyScreens';
import { TabIcon } from './TabIcon';
import type { TabParams } from './types';

// Off by default in browsers, where the keyboard would then reach hidden tabs.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const BOTTOM_BAR_HEIGHT = 56;

/** A navigation rail in a wide window, otherwise a bottom bar. */
function useTabBarLayout(): BottomTabNavigationOptions {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const backgroundColor = useAppTheme().colors.elevation.level2;
  if (isWide) {
    return {
      tabBarPosition: 'left',
      tabBarVariant: 'material',
      tabBarStyle: [styles.rail, { backgroundColor }],
    };
  }
  const height = BOTTOM_BAR_HEIGHT + insets.bottom;
  return { tabBarStyle: { height, backgroundColor } };
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const { isAdmin } = useMe().member;
  const tabBarLayout = useTabBarLayout();
  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route }) => ({
        ...tabBarLayout,
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: props => <TabIcon routeName={route.name} {...props} />,
        tabBarActiveTintColor: colors.onPrimaryContainer,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarActiveBackgroundColor: 'transparent',
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [fonts.labelMedium, styles.label],
        // A scaled label would be truncated. iOS magnifies it on long press.
        tabBarAllowFontScaling: false,
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={Log} />
      {isAdmin && <Tab.Screen name="Admin" component={AdminStack} />}
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  rail: { minWidth: 96, paddingStart: 0, paddingEnd: 0 },
  label: { letterSpacing: 0 },
});
