import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Call112Button } from '@/components/emergency/Call112Button';
import { SPACE, useAppTheme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { SosDraft } from '../hooks/useSosDraft';
import { HoldButton } from './HoldButton';

export function SendBar({ draft }: { draft: SosDraft }): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const urgent = draft.level === 'unconscious';
  const { soft, text } = useAppTheme().tones.danger;
  // Not filled: two red buttons would be mistaken for each other.
  const prompt = { backgroundColor: soft, borderColor: text, borderWidth: 2 };
  const showCard = (): void => draft.showCard({ failed: false });
  return (
    <View style={styles.bar}>
      <HoldButton draft={draft} />
      <View style={styles.row}>
        <Call112Button
          onDialled={showCard}
          style={[styles.call, urgent && prompt]}
        />
        {!urgent && !wide && (
          <Button
            mode="outlined"
            tone="neutral"
            icon="map-marker"
            onPress={showCard}
          >
            {t('home.call.address')}
          </Button>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  call: { flex: 1 },
});
