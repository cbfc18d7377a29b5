import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Card } from './Card';
import { Heading } from './Heading';

interface Props {
  icon: IconName;
  title: string;
  tone?: Tone;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Panel({
  icon,
  title,
  tone = 'primary',
  action,
  style,
  children,
}: Props): ReactElement {
  const { tones } = useAppTheme();
  const isNarrow = useIsNarrow();
  return (
    <Card style={[styles.panel, style]}>
      <View style={styles.header}>
        <Icon source={icon} size={24} color={tones[tone].text} />
        <Heading style={styles.title}>{title}</Heading>
        {action && !isNarrow ? (
          <View style={styles.action}>{action}</View>
        ) : null}
      </View>
      {action && isNarrow ? (
        <View style={styles.stackedAction}>{action}</View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1, minWidth: 0 },
  // A 48 px action must not make this header taller than its neighbours'.
  action: { marginVertical: -SPACE.md, maxWidth: '55%' },
  stackedAction: { alignSelf: 'flex-start' },
});
