import { useNavigation } from '@react-navigation/native';
import type { AdminSection } from './types';

/** Returns a function that navigates to an Admin section from any screen. */
export function useOpenSection(): (section: AdminSection) => void {
  const navigation = useNavigation();
  return section =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'Admin',
        params: { screen: 'AdminSection', params: { section } },
      },
      { pop: true }
    );
}
