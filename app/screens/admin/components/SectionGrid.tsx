import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { AdminSection } from '@/app/routes/types';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Page } from '@/components/Page';
import { RoundIcon } from '@/components/RoundIcon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { GROUPS, SECTIONS } from '../sections';

export function SectionGrid({
  onOpen,
}: {
  onOpen: (section: AdminSection) => void;
}): ReactElement {
  const { t } = useTranslation();
  const flexBasis = 96 * useWindowDimensions().fontScale;
  return (
    <Page>
      {GROUPS.map(({ name, sections }) => (
        <View key={name} style={styles.group}>
          <Heading variant="titleSmall">{t(`admin.groups.${name}`)}</Heading>
          <View style={styles.tiles}>
            {sections.map(section => (
              <Card key={section} style={{ flexGrow: 1, flexBasis }}>
                <Touchable onPress={() => onOpen(section)} style={styles.tile}>
                  <RoundIcon icon={SECTIONS[section].icon} size={40} />
                  <Text variant="labelLarge" style={styles.label}>
                    {t(`admin.sections.${section}`)}
                  </Text>
                </Touchable>
              </Card>
            ))}
          </View>
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS,
  },
  label: { textAlign: 'center' },
});
