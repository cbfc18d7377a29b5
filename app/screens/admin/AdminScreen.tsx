import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AdminSection, AdminStackParams } from '@/app/routes/types';
import { Screen } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { SectionColumn } from './components/SectionColumn';
import { SectionGrid } from './components/SectionGrid';
import { SECTIONS } from './sections';

/** The `section` route parameter comes from the URL, so it is unvalidated. */
function isSection(value: string | undefined): value is AdminSection {
  return value !== undefined && Object.hasOwn(SECTIONS, value);
}

/** A phone shows the menu or one section; a wide window shows both. */
export default function AdminScreen({
  route,
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'AdminSection'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const isWide = useIsWide();
  const sectionParam = route.params?.section;
  const defaultSection = isWide ? 'overview' : undefined;
  const section = isSection(sectionParam) ? sectionParam : defaultSection;

  function pushSection(next: AdminSection): void {
    // The second press of a double tap arrives after the menu has lost focus.
    if (navigation.isFocused()) {
      navigation.push('AdminSection', { section: next });
    }
  }

  if (!section) {
    return (
      <Screen
        scroll={false}
        title={t('common.tabs.Admin')}
        subtitle={school.name}
      >
        <SectionGrid onOpen={pushSection} />
      </Screen>
    );
  }

  function showMenu(): void {
    // After a deep link, the section is the stack's only route.
    if (navigation.getState().index === 0) {
      navigation.setParams({ section: undefined });
    } else {
      navigation.goBack();
    }
  }

  const { Content } = SECTIONS[section];
  return (
    <Screen
      scroll={false}
      title={t(`admin.sections.${section}`)}
      subtitle={isWide ? school.name : undefined}
      back={isWide ? undefined : showMenu}
    >
      <View style={styles.columns}>
        {isWide && (
          <SectionColumn
            current={section}
            onOpen={next => navigation.setParams({ section: next })}
          />
        )}
        <View style={styles.content}>
          <Content />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
