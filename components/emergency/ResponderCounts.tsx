import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { Tag } from '../Tag';
import { respondersOf, STATE_LOOKS, STATE_ORDER } from './responders';

export function ResponderCounts({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement | null {
  const { t } = useTranslation();
  const people = respondersOf(emergency);
  if (people.length === 0) return null;
  return (
    <View style={styles.counts}>
      {STATE_ORDER.map(state => {
        const total = people.filter(person => person.state === state).length;
        const label = t('emergency.responders.count', {
          state: t(`vocabulary.alertState.${state}`),
          total,
        });
        return (
          total > 0 && <Tag key={state} {...STATE_LOOKS[state]} label={label} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
