import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Call112Button } from '@/components/emergency/Call112Button';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { SosDraft } from '../hooks/useSosDraft';
import { HoldButton } from './HoldButton';

interface Props {
  draft: SosDraft;
  /** Rendered beside Call 112, except for Unconscious, where that is full-width. */
  secondaryAction?: ReactNode;
}

export function SendBar({ draft, secondaryAction }: Props): ReactElement {
  const isUrgent = draft.level === 'unconscious';
  const { soft, text } = useAppTheme().tones.danger;
  // Not filled: two red buttons would be mistaken for each other.
  const urgentStyle = {
    backgroundColor: soft,
    borderColor: text,
    borderWidth: 2,
  };
  return (
    <View style={styles.bar}>
      <HoldButton draft={draft} />
      <View style={styles.row}>
        <Call112Button
          onDialled={() => draft.showCard({ failed: false })}
          style={[styles.call, isUrgent && urgentStyle]}
        />
        {!isUrgent && secondaryAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm },
  row: { flexDirection: 'row', gap: SPACE.sm },
  call: { flex: 1 },
});
