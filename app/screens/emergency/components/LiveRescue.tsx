import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Timer } from '@/components/emergency/Timer';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SPACE, useAppTheme } from '@/constants/theme';
import type { Emergency } from '@/contract/emergency';
import { isActive } from '@/contract/rescueRules';
import { useDevice } from '@/hooks/useDevice';
import { useIsWide } from '@/hooks/useIsWide';
import { useRescue } from '../hooks/useRescue';
import { RescueDialog } from '../modals/RescueDialog';
import { ActionBar } from './ActionBar';
import { RescueBody } from './RescueBody';
import { WayOut } from './WayOut';

interface Props {
  emergency: Emergency;
  waiting: ReactElement | null;
}

export function LiveRescue({ emergency, waiting }: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const device = useDevice();
  const wide = useIsWide();
  const rescue = useRescue(emergency);
  const { level, drill } = emergency;
  const active = isActive(emergency);
  const tone = drill ? 'drill' : (active && level) || 'neutral';

  // The coordinator level's full name does not fit beside the timer.
  const title =
    level === 'coordinator' && !wide
      ? t('emergency.coordinatorTitle')
      : t(level ? `vocabulary.level.${level}` : 'emergency.title');

  useEffect(() => {
    if (active) return device.keepAwake();
  }, [device, active]);

  return (
    <Screen
      back
      scroll={false}
      tone={tone}
      title={drill ? t('common.drill') : title}
      subtitle={drill ? title : undefined}
      actions={
        <View style={styles.timer}>
          <Timer emergency={emergency} color={tones[tone].onSolid} />
        </View>
      }
      footer={
        active ? (
          rescue.choices.length > 0 && <ActionBar rescue={rescue} />
        ) : (
          <WayOut emergency={emergency} />
        )
      }
    >
      {emergency.visibility === 'ended' ? (
        <EmptyState
          icon="bell-off"
          title={t('emergency.headline.closed')}
          message={t('emergency.headline.private')}
        />
      ) : (
        <RescueBody rescue={rescue} waiting={waiting} />
      )}
      <RescueDialog rescue={rescue} />
    </Screen>
  );
}

const styles = StyleSheet.create({ timer: { paddingHorizontal: SPACE.md } });
