import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/Heading';
import { IconCard } from '@/components/IconCard';
import { Tag } from '@/components/Tag';
import { SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import type { Site } from '@/contract/site';
import { useReadinessGaps } from '@/hooks/useReadinessGaps';
import { useOpenSection } from '../../useOpenSection';

interface Props {
  sites: Site[];
  emergencies: Emergency[];
}

export function SiteBoard({ sites, emergencies }: Props): ReactElement {
  const { t } = useTranslation();
  const openSection = useOpenSection();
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
            <IconCard
              key={id}
              icon={count ? 'alarm-light' : 'domain'}
              tone={count ? 'danger' : 'neutral'}
              title={name}
              subtitle={count ? t('overview.active', { count }) : calm}
              onPress={() => openSection('readiness')}
              style={styles.site}
            >
              {gapCount > 0 && (
                <Tag
                  icon="alert-circle"
                  tone="danger"
                  label={t('overview.gaps', { count: gapCount })}
                />
              )}
            </IconCard>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sites: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  site: { flexGrow: 1, flexShrink: 1, flexBasis: 216 },
});
