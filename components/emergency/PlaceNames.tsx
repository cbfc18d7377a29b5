import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useSite } from '@/hooks/useSite';
import { ChipButton } from '../ChipButton';

interface Props {
  siteId: string | null;
  note: string;
  onChange: (note: string) => void;
}

/** A site's usual places, each of which fills the note with one tap. */
export function PlaceNames({
  siteId,
  note,
  onChange,
}: Props): ReactElement | null {
  const wide = useIsWide();
  const chips = useSite(siteId)?.places.map(place => (
    <View key={place} style={wide && styles.fits}>
      <ChipButton
        label={place}
        selected={place === note}
        onPress={() => onChange(place)}
      />
    </View>
  ));
  if (!chips?.length) return null;
  return wide ? (
    <View style={[styles.row, styles.wrapped]}>{chips}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapped: { flexWrap: 'wrap' },
  fits: { maxWidth: '100%' },
});
