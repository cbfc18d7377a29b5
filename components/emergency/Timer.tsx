import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Emergency } from '@/contract/emergency';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { Title } from '../Title';

interface Props {
  emergency: Pick<Emergency, 'createdAt' | 'closedAt'>;
  color?: string;
}

/** The only part of a screen that redraws every second. */
function Ticking({ since }: { since: number }): string {
  return useFormat().stopwatch(Math.max(0, useServerNow() - since));
}

/** The time since the SOS, which stops when the emergency ends. */
export function Timer({
  emergency: { createdAt, closedAt },
  color,
}: Props): ReactElement | null {
  const format = useFormat();
  if (!createdAt) return null;
  const since = Date.parse(createdAt);
  return (
    <Title role="timer" style={[styles.digits, !!color && { color }]}>
      {closedAt ? (
        format.stopwatch(Date.parse(closedAt) - since)
      ) : (
        <Ticking since={since} />
      )}
    </Title>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
