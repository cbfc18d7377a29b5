import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OperatorCard } from '@/components/emergency/OperatorCard';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { SPACE } from '@/constants/theme';
import { useBanners } from '../hooks/useBanners';
import type { SosDraft } from '../hooks/useSosDraft';
import { BannerRow } from './BannerRow';
import { LevelGrid } from './LevelGrid';
import { SendBar } from './SendBar';
import { WhereFields } from './WhereFields';

function Banners({ draft }: { draft: SosDraft }): ReactElement {
  const banners = useBanners(draft);
  return (
    <View role="status" style={styles.banners}>
      {banners.map(banner => (
        <BannerRow key={banner.key} banner={banner} />
      ))}
    </View>
  );
}

/** Banners have a column of their own here, so they move no button either. */
export function DesktopHome({ draft }: { draft: SosDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page wide>
      <View style={styles.columns}>
        <View style={styles.sos}>
          <WhereFields draft={draft} />
          <LevelGrid selected={draft.level} onSelect={draft.pick} />
          <SendBar draft={draft} />
        </View>
        <View style={styles.side}>
          <Banners draft={draft} />
          <Panel icon="phone" tone="danger" title={t('emergency.call112.card')}>
            <OperatorCard siteId={draft.siteId} note={draft.note} />
          </Panel>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACE.xl },
  sos: { flex: 3, maxHeight: 640, gap: SPACE.md },
  side: { flex: 2, gap: SPACE.lg },
  banners: { gap: SPACE.sm },
});
