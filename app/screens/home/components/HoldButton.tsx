import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Animated,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Title } from '@/components/Title';
import { RADIUS, SPACE, useAppTheme } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useHold } from '../hooks/useHold';
import type { SosDraft } from '../hooks/useSosDraft';

// A browser would take a drifting thumb for the start of a scroll.
const NO_PANNING = { touchAction: 'none', userSelect: 'none' } as object;

export function HoldButton({
  draft: { level, siteName, note, sending, send },
}: {
  draft: SosDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const isNarrow = useIsNarrow();
  const [asking, setAsking] = useState(false);
  const { phase, progress, handlers, browserProps } = useHold(send, () =>
    setAsking(!!level && !sending)
  );
  const [backgroundColor, color] = level
    ? [tones[level].solid, tones[level].onSolid]
    : [tones.neutral.soft, tones.neutral.onSoft];
  const title = t(
    `home.hold.${!level ? 'choose' : sending ? 'sending' : phase === 'holding' ? 'holding' : 'send'}`
  );
  const width = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
  });

  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('home.hold.otherWay')}
        aria-busy={sending}
        disabled={!level}
        {...handlers}
        {...browserProps}
        style={[styles.button, NO_PANNING, { backgroundColor }]}
      >
        <Animated.View
          style={[styles.sweep, { width, backgroundColor: colors.shadow }]}
        />
        <Animated.View
          style={[styles.bar, { width, backgroundColor: color }]}
        />
        <View style={styles.face}>
          {sending && <ActivityIndicator aria-hidden color={color} />}
          {!sending && !isNarrow && (
            <Icon source="gesture-tap-hold" size={28} color={color} />
          )}
          <View style={styles.text}>
            <Title style={[level ? styles.title : styles.prompt, { color }]}>
              {title}
            </Title>
            {level && (
              <Text
                variant="bodyMedium"
                numberOfLines={phase === 'releasedEarly' ? undefined : 1}
                maxFontSizeMultiplier={1.5}
                aria-live="polite"
                style={{ color }}
              >
                {phase === 'releasedEarly'
                  ? t('home.hold.released')
                  : t('home.hold.length', { site: siteName })}
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      {asking && level && (
        <ConfirmDialog
          danger
          title={t('home.hold.question')}
          message={[t(`vocabulary.level.${level}`), siteName, note]
            .filter(Boolean)
            .join(' · ')}
          confirmLabel={t('home.hold.confirm')}
          onConfirm={send}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  sweep: { position: 'absolute', left: 0, top: 0, bottom: 0, opacity: 0.4 },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 6 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
  title: { fontSize: 19, lineHeight: 26 },
  prompt: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
});
