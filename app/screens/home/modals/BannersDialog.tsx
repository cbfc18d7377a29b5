import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { SPACE } from '@/constants/theme';
import { BannerRow } from '../components/BannerRow';
import type { Banner } from '../hooks/useBanners';

interface Props {
  banners: Banner[];
  onClose: () => void;
}

/** Lists every banner without truncation. */
export function BannersDialog({ banners, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function addCloseOnPress({ onPress, ...banner }: Banner): Banner {
    if (!onPress) return banner;
    return {
      ...banner,
      onPress() {
        onClose();
        onPress();
      },
    };
  }

  return (
    <Dialog
      title={t('home.banner.all')}
      onClose={onClose}
      actions={
        <Button mode="text" onPress={onClose}>
          {t('common.close')}
        </Button>
      }
    >
      <View style={styles.list}>
        {banners.map(banner => (
          <BannerRow key={banner.key} banner={addCloseOnPress(banner)} />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
