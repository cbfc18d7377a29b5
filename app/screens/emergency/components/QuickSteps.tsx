import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useSettled } from '@/hooks/useSettled';
import type { RescueProps } from '../hooks/useRescue';
import { likelySteps } from '../likely';

/** The next likely steps, one tap each. */
export function QuickSteps({
  rescue: { emergency, outbox, can },
}: RescueProps): ReactElement | null {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const types = likelySteps(emergency)
    .filter(type => !outbox.unsent.some(({ step }) => step.type === type))
    .slice(0, useIsWide() ? 3 : 2);
  // A double tap must not also record the step that moves up.
  const settled = useSettled(types.join());
  if (!can.addStep || types.length === 0) return null;

  return (
    <View style={[styles.steps, !isNarrow && styles.row]}>
      {types.map((type, slot) => {
        const step = t(`vocabulary.step.${type}`);
        return (
          <Button
            key={slot}
            mode="outlined"
            icon="plus"
            aria-label={t('emergency.step.record', { step })}
            disabled={!settled}
            onPress={() => outbox.send({ type })}
            style={styles.step}
          >
            {step}
          </Button>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  step: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
