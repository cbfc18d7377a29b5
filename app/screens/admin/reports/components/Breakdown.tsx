import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Muted } from '@/components/Muted';
import type { IconName } from '@/constants/icons';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import type { Figures } from '@/contract/reports';
import { useSeconds } from '../hooks/useSeconds';

interface Part extends Figures {
  key: string;
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Bars drawn under their names, since a chart's axis would cut a long one. */
export function Breakdown({ parts }: { parts: Part[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const seconds = useSeconds();
  const most = Math.max(...parts.map(({ count }) => count));

  return (
    <View role="list" style={styles.list}>
      {parts.map(({ key, label, tone, icon, count, toAccept, toArrive }) => (
        <View key={key} role="listitem" accessible style={styles.part}>
          <View style={styles.heading}>
            {icon && <Icon source={icon} size={20} color={tones[tone].text} />}
            <Text variant="bodyLarge" style={styles.label}>
              {label}
            </Text>
            <Text variant="titleMedium" style={styles.count}>
              {count}
            </Text>
          </View>
          <View
            style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
          >
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * count) / most}%`,
                  backgroundColor: tones[tone].text,
                },
              ]}
            />
          </View>
          {toAccept.count > 0 && (
            <Muted variant="bodySmall">
              {t('reports.medians', {
                accept: seconds(toAccept.median),
                arrive: seconds(toArrive.median),
              })}
            </Muted>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.lg },
  part: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  count: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  bar: { height: SPACE.sm, borderRadius: SPACE.xs },
});
