import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  strong?: boolean;
  children: ReactNode;
}

/** A short sentence led by an icon, for what is too long for a tag. */
export function IconLine({
  icon,
  tone = 'neutral',
  strong,
  children,
}: Props): ReactElement {
  const color = useAppTheme().tones[tone].text;
  return (
    <View style={styles.line}>
      <Icon source={icon} size={strong ? 24 : 20} color={color} />
      <Text
        variant={strong ? 'titleMedium' : 'bodyMedium'}
        style={[styles.text, strong && styles.strong, { color }]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  text: { flexShrink: 1 },
  strong: { fontWeight: '700' },
});
