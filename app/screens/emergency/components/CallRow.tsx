import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Call112Button } from '@/components/emergency/Call112Button';
import { SPACE } from '@/constants/theme';
import { nobodyComes } from '../headline';
import type { RescueProps } from '../hooks/useRescue';
import { ChoiceButton } from './ChoiceButton';

/** Call 112, and beside it the one action that changes the whole emergency. */
export function CallRow({ rescue }: RescueProps): ReactElement | null {
  const { emergency, choices } = rescue;
  const choice = choices.find(each => each.place === 'besideCall');
  if (emergency.drill && !choice) return null;
  return (
    <View style={styles.row}>
      {!emergency.drill && (
        <Call112Button
          urgent={
            emergency.level === 'unconscious' ||
            nobodyComes(emergency).length > 0
          }
          onDialled={() => rescue.show({ kind: 'operator' })}
          style={styles.button}
        />
      )}
      {choice && (
        <ChoiceButton rescue={rescue} choice={choice} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
