import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { AdminSection, TabParams } from '@/app/routes/types';
import { Screen } from '@/components/Screen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { SectionColumn } from './components/SectionColumn';
import { SectionGrid } from './components/SectionGrid';
import { SECTIONS } from './sections';

/** A phone shows the sections or one of them; a desktop shows both. */
export default function AdminScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Admin'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const wide = useIsWide();
  const focused = useIsFocused();
  // It comes from the address bar, so it may be anything.
  const asked = route.params?.section;
  const fallback = wide ? 'overview' : undefined;
  const section = asked && Object.hasOwn(SECTIONS, asked) ? asked : fallback;
  const Content = section && SECTIONS[section].Content;

  const open = (next?: AdminSection): void =>
    navigation.setParams({ section: next });
  const back = section && !wide ? (): void => open() : undefined;
  useHardwareBack(back, focused && !!back);

  return (
    <Screen
      scroll={false}
      title={t(section ? `admin.sections.${section}` : 'common.tabs.Admin')}
      subtitle={school.name}
      back={back}
    >
      <View style={styles.columns}>
        {wide && <SectionColumn current={section} onOpen={open} />}
        <View style={styles.content}>
          {Content ? <Content /> : <SectionGrid onOpen={open} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
