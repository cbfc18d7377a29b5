import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Muted } from '@/components/Muted';
import { Title } from '@/components/Title';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Figures } from '@/contract/reports';
import { useSeconds } from '../hooks/useSeconds';

export function ResponseTimes({ figures }: { figures: Figures }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const seconds = useSeconds();

  return (
    <>
      {(['toAccept', 'toArrive'] as const).map(stage => (
        <View
          key={stage}
          role="group"
          aria-label={t(`reports.${stage}`)}
          style={styles.stage}
        >
          <Text variant="titleSmall">
            {t(`reports.${stage}`)}{' '}
            <Muted variant="bodySmall">
              ({t('reports.measured', { count: figures[stage].count })})
            </Muted>
          </Text>
          <View style={styles.pair}>
            {(['median', 'p90'] as const).map(measure => (
              <View key={measure} accessible style={styles.measure}>
                <Title style={[styles.value, { color: tones.primary.text }]}>
                  {seconds(figures[stage][measure])}
                </Title>
                <Muted variant="bodySmall">{t(`reports.${measure}`)}</Muted>
              </View>
            ))}
          </View>
        </View>
      ))}
      <Muted variant="bodySmall">{t('reports.timesHelp')}</Muted>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.xs },
  pair: { flexDirection: 'row', gap: SPACE.md },
  measure: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
