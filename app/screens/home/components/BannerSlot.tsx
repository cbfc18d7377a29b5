import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBanners, type Banner } from '../hooks/useBanners';
import type { SosDraft } from '../hooks/useSosDraft';
import { BannerRow } from './BannerRow';

/** Always one banner high, so that news never moves a button under a thumb. */
export function BannerSlot({ draft }: { draft: SosDraft }): ReactElement {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const banners = useBanners(draft);
  const [first, ...rest] = banners;
  const close = (): void => setListing(false);
  useAnnouncement(
    first?.onPress ? `${first.title}. ${first.detail ?? ''}` : ''
  );

  function closing({ onPress, ...banner }: Banner): Banner {
    if (!onPress) return banner;
    return {
      ...banner,
      onPress() {
        close();
        onPress();
      },
    };
  }

  return (
    <View style={styles.slot}>
      <View role="status" style={styles.first}>
        {first && <BannerRow key={first.key} banner={first} clipped />}
      </View>
      {rest[0] && (
        <Button
          tone={rest[0].tone}
          aria-label={t('home.banner.more', { count: rest.length })}
          onPress={() => setListing(true)}
          style={styles.more}
        >
          +{rest.length}
        </Button>
      )}
      {listing && (
        <Dialog
          title={t('home.banner.all')}
          onClose={close}
          actions={
            <Button mode="text" onPress={close}>
              {t('common.close')}
            </Button>
          }
        >
          <View style={styles.list}>
            {banners.map(banner => (
              <BannerRow key={banner.key} banner={closing(banner)} />
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', gap: SPACE.xs },
  first: { flex: 1 },
  more: { paddingHorizontal: SPACE.sm },
  list: { gap: SPACE.sm },
});
