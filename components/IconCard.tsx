import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { Muted } from './Muted';
import { RoundIcon } from './RoundIcon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress?: () => void;
  /** Sits outside the pressable part, so it may be a button itself. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function IconCard({
  icon,
  title,
  subtitle,
  tone,
  onPress,
  trailing,
  style,
  children,
}: Props): ReactElement {
  const content = (
    <>
      <RoundIcon icon={icon} tone={tone} />
      <View style={styles.body}>
        <View>
          <Text variant="titleMedium" style={styles.title}>
            {title}
          </Text>
          {subtitle ? <Muted>{subtitle}</Muted> : null}
        </View>
        {children}
      </View>
    </>
  );
  return (
    <Card style={[styles.card, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS,
  },
  body: { flex: 1, justifyContent: 'center', gap: SPACE.sm },
  title: { fontWeight: '700' },
  trailing: {
    alignSelf: 'flex-start',
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.sm,
  },
});
