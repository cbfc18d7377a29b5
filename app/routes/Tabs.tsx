import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import HomeScreen from '@/app/screens/home/HomeScreen';
import { guardScreen } from '@/components/CrashGuard';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { Admin, Log, Settings } from './lazyScreens';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

// Off by default in browsers, where the keyboard would then reach hidden tabs.
enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { isAdmin } = useMe().member;
  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      tabBar={props => <TabBar {...props} rail={wide} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarPosition: wide ? 'left' : 'bottom',
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Log" component={Log} />
      {isAdmin && <Tab.Screen name="Admin" component={Admin} />}
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
