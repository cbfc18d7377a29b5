import { useNavigation } from '@react-navigation/native';
import type { AdminSection } from '@/app/routes/types';

export function useOpenSection(): (section: AdminSection) => void {
  const navigation = useNavigation();
  return section =>
    navigation.navigate(
      'Tabs',
      { screen: 'Admin', params: { section } },
      { pop: true }
    );
}
