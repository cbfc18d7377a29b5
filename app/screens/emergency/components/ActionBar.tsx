import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FailureNotice } from '@/components/FailureNotice';
import { SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import type { RescueProps } from '../hooks/useRescue';
import { ChoiceButton } from './ChoiceButton';
import { QuickSteps } from './QuickSteps';

export function ActionBar({ rescue }: RescueProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isNarrow = useIsNarrow();
  const pinnedCount = isNarrow ? 1 : 2;
  const choices = rescue.choices.filter(
    choice => choice.place !== 'besideCall'
  );
  const pinned = choices.filter(choice => !choice.place).slice(0, pinnedCount);
  const rest = choices
    .filter(choice => !pinned.includes(choice))
    .map(choice => choice.action);
  const hidesIcons = rest.length > 0 && !isWide;
  const { error } = rescue.actions;
  return (
    <>
      {/* A lost race brings the present state with it, which says it better. */}
      {!error?.emergency && <FailureNotice error={error} />}
      {!isNarrow && <QuickSteps rescue={rescue} />}
      <View style={styles.row}>
        {pinned.map((choice, index) => (
          <ChoiceButton
            key={choice.action}
            rescue={rescue}
            choice={choice}
            mode={
              index === 0 && !choice.confirm ? 'contained' : 'contained-tonal'
            }
            icon={hidesIcons ? undefined : choice.icon}
            style={styles.choice}
          />
        ))}
        {rest.length > 0 && (
          <Button
            mode="contained-tonal"
            tone="neutral"
            onPress={() => rescue.show({ kind: 'more', actions: rest })}
          >
            {t('emergency.action.more')}
          </Button>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
