import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLinkState } from '@/hooks/useLinkState';
import { Tag } from './Tag';

/** The badge overlaps the content, which a larger one would cover. */
const MAX_FONT_SCALE = 1.3;

export function LinkBadge(): ReactElement {
  const { t } = useTranslation();
  const label =
    useLinkState().link === 'reconnecting' ? t('common.reconnecting') : '';
  useAnnouncement(label);
  return (
    <View aria-live="polite">
      {label ? (
        <Tag
          icon="wifi-off"
          tone="warning"
          label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      ) : null}
    </View>
  );
}
