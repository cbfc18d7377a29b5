import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useBanners, type Banner } from '../hooks/useBanners';
import type { SosDraft } from '../hooks/useSosDraft';
import { BannersDialog } from '../modals/BannersDialog';
import { BannerRow } from './BannerRow';

/** Has a constant height, so that a new banner never shifts the SOS controls. */
export function BannerSlot({ draft }: { draft: SosDraft }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const banners = useBanners(draft);
  const [first, ...rest] = banners;
  useAnnouncement(first.onPress ? `${first.title}. ${first.detail ?? ''}` : '');

  function openDialog(): void {
    setIsDialogOpen(true);
  }

  // In a narrow window only the title fits, and the dialog shows the detail.
  const visibleBanner: Banner =
    isNarrow && first.detail
      ? { ...first, detail: undefined, onPress: openDialog }
      : first;

  return (
    <View style={styles.slot}>
      <View role="status" style={styles.first}>
        <BannerRow key={first.key} banner={visibleBanner} clipped />
      </View>
      {rest[0] && (
        <Button
          tone={rest[0].tone}
          aria-label={t('home.banner.more', { count: rest.length })}
          onPress={openDialog}
          style={styles.more}
        >
          +{rest.length}
        </Button>
      )}
      {isDialogOpen && (
        <BannersDialog
          banners={banners}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', gap: SPACE.xs },
  first: { flex: 1 },
  more: { paddingHorizontal: SPACE.sm },
});
