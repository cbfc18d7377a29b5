import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { useOpenSection } from '@/app/routes/useOpenSection';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Muted } from '@/components/Muted';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import type { Site } from '@/contract/site';
import { useReadinessGaps } from '@/hooks/useReadinessGaps';

interface Props {
  sites: Site[];
  emergencies: Emergency[];
}

export function SiteBoard({ sites, emergencies }: Props): ReactElement {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const { fontScale } = useWindowDimensions();
  const gaps = useReadinessGaps();

  return (
    <>
      <Heading>{t('overview.sites')}</Heading>
      <View style={styles.sites}>
        {sites.map(({ id, name }) => {
          const here = emergencies.filter(({ siteId }) => siteId === id);
          const count = here.filter(({ drill }) => !drill).length;
          const gapCount = gaps.filter(({ siteId }) => siteId === id).length;
          const calm = t(here.length ? 'overview.drill' : 'overview.quiet');
          return (
            <Card
              key={id}
              style={[styles.site, { flexBasis: 156 * fontScale }]}
            >
              <Touchable
                onPress={() => openSection('readiness')}
                style={styles.content}
              >
                <Text variant="titleSmall" style={styles.name}>
                  {name}
                </Text>
                {count ? (
                  <Tag
                    solid
                    icon="alarm-light"
                    tone="danger"
                    label={t('overview.active', { count })}
                  />
                ) : (
                  <Muted>{calm}</Muted>
                )}
                {gapCount > 0 && (
                  <Tag
                    icon="alert-circle"
                    tone="danger"
                    label={t('overview.gaps', { count: gapCount })}
                  />
                )}
              </Touchable>
            </Card>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sites: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  site: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS,
  },
  name: { fontWeight: '700' },
});
