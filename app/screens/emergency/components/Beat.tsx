import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** The pace of chest compressions. */
export function Beat({ drill }: { drill: boolean }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const device = useDevice();
  const still = useReducedMotion();
  const [running, setRunning] = useState(false);
  const [beats, setBeats] = useState(0);

  useEffect(() => {
    if (running) return device.startBeat(() => setBeats(count => count + 1));
  }, [device, running]);

  const [backgroundColor, color] = running
    ? [tones.primary.solid, tones.primary.onSolid]
    : [tones.neutral.soft, tones.neutral.onSoft];
  const pulseIcon: IconName = still || beats % 2 ? 'heart' : 'heart-outline';
  return (
    <Touchable
      onPress={() => setRunning(!running)}
      style={[styles.beat, { backgroundColor }]}
    >
      <Icon
        source={running ? pulseIcon : 'metronome'}
        size={24}
        color={color}
      />
      <View style={styles.words}>
        <Text variant="titleSmall" style={[styles.title, { color }]}>
          {t(`emergency.beat.${running ? 'stop' : 'start'}`)}
        </Text>
        <Text variant="bodySmall" style={{ color }}>
          {t('emergency.beat.advice', { context: drill ? 'drill' : undefined })}
        </Text>
      </View>
      <Icon source={running ? 'stop' : 'play'} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  beat: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  words: { flex: 1 },
  title: { fontWeight: '700' },
});
