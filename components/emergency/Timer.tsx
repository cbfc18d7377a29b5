import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import type { Emergency } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';

interface Props {
  emergency: Pick<Emergency, 'createdAt' | 'closedAt'>;
  variant?: ComponentProps<typeof Text>['variant'];
  color?: string;
}

/** The only part of a screen that redraws every second. */
function Ticking({ since }: { since: number }): string {
  return useFormat().stopwatch(Math.max(0, useServerNow() - since));
}

/** The time since the SOS, which stops when the emergency ends. */
export function Timer({
  emergency: { createdAt, closedAt },
  variant = 'titleLarge',
  color,
}: Props): ReactElement | null {
  const format = useFormat();
  if (!createdAt) return null;
  const since = Date.parse(createdAt);
  return (
    <Text
      role="timer"
      variant={variant}
      style={[styles.digits, !!color && { color }]}
    >
      {closedAt ? (
        format.stopwatch(Date.parse(closedAt) - since)
      ) : (
        <Ticking since={since} />
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
