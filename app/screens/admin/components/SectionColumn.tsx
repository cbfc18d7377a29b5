import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { AdminSection } from '@/app/routes/types';
import { Muted } from '@/components/Muted';
import { Touchable } from '@/components/Touchable';
import { SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { GROUPS, SECTIONS } from '../sections';

interface Props {
  current?: AdminSection;
  onOpen: (section: AdminSection) => void;
}

export function SectionColumn({ current, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ScrollView
      role="navigation"
      aria-label={t('common.tabs.Admin')}
      style={[styles.column, { borderColor: colors.outlineVariant }]}
    >
      {GROUPS.map(({ name, sections }) => (
        <View key={name} style={styles.group}>
          <Muted variant="labelLarge" style={styles.name}>
            {t(`admin.groups.${name}`)}
          </Muted>
          {sections.map(section => {
            const chosen = section === current;
            const color = chosen ? colors.onPrimaryContainer : colors.onSurface;
            return (
              <Touchable
                key={section}
                aria-current={chosen && 'page'}
                onPress={() => onOpen(section)}
                style={[
                  styles.row,
                  chosen && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon
                  source={SECTIONS[section].icon}
                  size={22}
                  color={chosen ? color : colors.onSurfaceVariant}
                />
                <Text
                  variant="labelLarge"
                  style={[styles.label, chosen && styles.chosen, { color }]}
                >
                  {t(`admin.sections.${section}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, flexShrink: 0, minWidth: 200, borderRightWidth: 1 },
  group: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.sm },
  name: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: TARGET / 2,
  },
  label: { flexShrink: 1 },
  chosen: { fontWeight: '700' },
});
