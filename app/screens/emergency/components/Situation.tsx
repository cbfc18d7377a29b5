import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResponderCounts } from '@/components/emergency/ResponderCounts';
import { SPACE } from '@/constants/theme';
import { isActive } from '@/contract/rescueRules';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { RescueProps } from '../hooks/useRescue';
import { Beat } from './Beat';
import { CallRow } from './CallRow';
import { HelpHeadline } from './HelpHeadline';
import { Jobs } from './Jobs';
import { LatestStep } from './LatestStep';
import { Place } from './Place';
import { Prompts } from './Prompts';
import { QuickSteps } from './QuickSteps';
import { UnsentSteps } from './UnsentSteps';

/** All that a small phone shows without scrolling. */
export function Situation({ rescue }: RescueProps): ReactElement {
  const { emergency } = rescue;
  const isNarrow = useIsNarrow();
  const latest = emergency.steps.at(-1);
  return (
    <View style={styles.situation}>
      <Place rescue={rescue} />
      <HelpHeadline rescue={rescue} />
      <UnsentSteps outbox={rescue.outbox} />
      {isActive(emergency) && (
        <>
          <Prompts rescue={rescue} />
          <CallRow rescue={rescue} />
          <Jobs rescue={rescue} />
          {isNarrow && <QuickSteps rescue={rescue} />}
          {emergency.level === 'unconscious' && (
            <Beat drill={emergency.drill} />
          )}
          <ResponderCounts emergency={emergency} />
          {latest && <LatestStep step={latest} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ situation: { gap: SPACE.sm } });
