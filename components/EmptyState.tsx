import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACE, type Tone } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Heading } from './Heading';
import { Muted } from './Muted';
import { RoundIcon } from './RoundIcon';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: Props): ReactElement {
  return (
    <View role="status" style={styles.empty}>
      <RoundIcon icon={icon} tone={tone} size={72} />
      <Heading style={[styles.text, styles.apart]}>{title}</Heading>
      {message ? <Muted style={styles.text}>{message}</Muted> : null}
      {action && (
        <Button
          mode="contained-tonal"
          icon={action.icon}
          onPress={action.onPress}
          style={styles.apart}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xl,
  },
  text: { maxWidth: 360, textAlign: 'center' },
  apart: { marginTop: SPACE.md },
});
