import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Muted } from '@/components/Muted';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { TitleRow } from '@/components/TitleRow';
import { SPACE, useAppTheme } from '@/constants/theme';
import { DRILL_TARGET_SECONDS, type Drill } from '@/contract/drill';
import { useFormat } from '@/hooks/useFormat';
import { RESULT_LOOKS } from '../looks';

/** The bars end at five minutes, so that drills can be compared by eye. */
const SCALE_SECONDS = 300;

function share(seconds: number): DimensionValue {
  return `${Math.min(100, (100 * seconds) / SCALE_SECONDS)}%`;
}

export function StageBars({
  stages,
  result,
}: Pick<Drill, 'stages' | 'result'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, tones } = useAppTheme();

  return (
    <Panel icon="timer-outline" title={t('drills.times')}>
      {stages.map(({ stage, seconds, inTime }) => {
        const look = RESULT_LOOKS[inTime ? 'met' : 'missed'];
        return (
          <View key={stage} accessible role="group" style={styles.stage}>
            <TitleRow title={t(`drills.stage.${stage}`)}>
              {seconds === null ? (
                <Tag
                  icon="minus-circle-outline"
                  label={t(
                    result === 'running' ? 'drills.notYet' : 'drills.never'
                  )}
                />
              ) : (
                <Tag
                  {...look}
                  label={t(inTime ? 'drills.inTime' : 'drills.late', {
                    time: format.duration(seconds * 1000),
                  })}
                />
              )}
            </TitleRow>
            <View
              style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
            >
              {seconds !== null && (
                <View
                  style={[
                    styles.track,
                    {
                      width: share(seconds),
                      backgroundColor: tones[look.tone].text,
                    },
                  ]}
                />
              )}
              <View
                style={[styles.target, { backgroundColor: colors.onSurface }]}
              />
            </View>
          </View>
        );
      })}
      <Muted aria-hidden variant="labelSmall" style={styles.targetLabel}>
        {format.stopwatch(DRILL_TARGET_SECONDS * 1000)}
      </Muted>
    </Panel>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.sm },
  track: { minWidth: SPACE.sm, height: SPACE.sm, borderRadius: SPACE.xs },
  target: {
    position: 'absolute',
    left: share(DRILL_TARGET_SECONDS),
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    width: 2,
  },
  targetLabel: {
    marginTop: -SPACE.sm,
    marginLeft: share(2 * DRILL_TARGET_SECONDS - SCALE_SECONDS),
    textAlign: 'center',
  },
});
