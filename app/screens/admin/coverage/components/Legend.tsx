import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Muted } from '@/components/Muted';
import { SPACE } from '@/constants/theme';
import { SPAN_STATES } from '@/contract/coverage';
import { Stretch } from './Stretch';

export function Legend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {SPAN_STATES.map(state => (
        <View key={state} style={styles.entry}>
          <Stretch state={state} />
          <Muted variant="bodySmall">{t(`coverage.state.${state}`)}</Muted>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
  },
  entry: {
    minWidth: 152,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
});
