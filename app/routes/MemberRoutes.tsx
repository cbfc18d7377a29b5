import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AlarmOverlay from '@/app/screens/alarm/AlarmOverlay';
import EmergencyScreen from '@/app/screens/emergency/EmergencyScreen';
import { wipeAddress } from '@/app/screens/entry/links';
import { TestAlarmDialog } from '@/app/screens/settings/modals/TestAlarmDialog';
import { guardScreen } from '@/components/CrashGuard';
import { UnderLayers } from '@/components/UnderLayers';
import { useAppTheme, type AppTheme } from '@/constants/theme';
import { useMe } from '@/hooks/useMe';
import { useOpenRequests } from '@/hooks/useOpenRequests';
import { fetchAhead, LogDetail, Scorecard, StaffImport } from './lazyScreens';
import { LINKS } from './links';
import { Tabs } from './Tabs';
import type { StackParams } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

const PAGE_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Aidbell` : 'Aidbell',
};

function navigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

function TappedNotifications(): null {
  const navigation = useNavigation();
  useOpenRequests(id => navigation.navigate('Emergency', { id }));
  return null;
}

/** `children` are dialogs to show over the screens, yet under an alarm. */
export function MemberRoutes({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useAppTheme();
  const stackOptions = useStackOptions();
  const { isAdmin } = useMe().member;
  const [ready, setReady] = useState(false);
  useEffect(() => fetchAhead(), []);
  // Whoever signs in next starts at Home.
  useEffect(() => wipeAddress, []);
  return (
    <NavigationContainer
      linking={LINKS}
      theme={navigationTheme(theme)}
      documentTitle={PAGE_TITLE}
      onReady={() => setReady(true)}
    >
      <Portal.Host>
        <UnderLayers>
          <Stack.Navigator
            screenLayout={guardScreen}
            screenOptions={stackOptions}
          >
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="Emergency"
              component={EmergencyScreen}
              getId={({ params }) => params.id}
            />
            <Stack.Screen name="LogDetail" component={LogDetail} />
            {isAdmin && (
              <>
                <Stack.Screen name="StaffImport" component={StaffImport} />
                <Stack.Screen name="Scorecard" component={Scorecard} />
              </>
            )}
          </Stack.Navigator>
        </UnderLayers>
        <TestAlarmDialog />
        {children}
      </Portal.Host>
      {ready && <TappedNotifications />}
      {ready && <AlarmOverlay />}
    </NavigationContainer>
  );
}
