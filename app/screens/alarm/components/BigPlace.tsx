import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  emergency: Pick<Emergency, 'siteName' | 'note'>;
  color: string;
}

const LARGEST = 44;

/** Short places shout; long ones shrink rather than lose a word. */
function sizeFor(lines: string[]): number {
  const text = lines.join(' ');
  const longestWord = Math.max(...text.split(' ').map(word => word.length));
  return Math.round(
    Math.max(
      LARGEST / 2,
      Math.min(LARGEST, 230 / Math.sqrt(text.length), 500 / longestWord)
    )
  );
}

export function BigPlace({
  emergency: { siteName, note },
  color,
}: Props): ReactElement {
  const lines = [siteName ?? '', note].filter(Boolean);
  const size = sizeFor(lines);
  const fontSize = size * (useIsWide() ? 2 : 1);
  const type = { color, fontSize, lineHeight: Math.round(fontSize * 1.15) };
  return (
    <View style={styles.place}>
      {lines.map((line, index) => (
        <Text
          key={index}
          maxFontSizeMultiplier={LARGEST / size}
          style={[
            styles.line,
            type,
            index === lines.length - 1 && styles.strong,
          ]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs },
  line: { textAlign: 'center' },
  strong: { fontWeight: '700' },
});
