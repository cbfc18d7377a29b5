import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Admin } from './lazyScreens';
import type { AdminStackParams } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AdminStackParams>();

/** Sections are pushed, so the system back action returns to the menu. */
export function AdminStack(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="AdminSection"
        component={Admin}
        options={{ title: t('common.tabs.Admin') }}
      />
    </Stack.Navigator>
  );
}
