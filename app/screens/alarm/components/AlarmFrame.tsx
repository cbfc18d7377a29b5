import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinkBadge } from '@/components/LinkBadge';
import { pageStyle } from '@/components/Page';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useSettled } from '@/hooks/useSettled';

interface Props {
  tone: Tone;
  drill: boolean;
  /** A person touched the screen or a key. */
  onTouch: () => void;
  answers: ReactNode;
  children: ReactNode;
}

/** A screen in one colour, with its answers on a sheet under the thumb. */
export function AlarmFrame({
  tone,
  drill,
  onTouch,
  answers,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const settled = useSettled();
  const { solid, onSolid } = tones[tone];
  const touches = {
    onKeyUp: onTouch,
    onStartShouldSetResponderCapture(): boolean {
      onTouch();
      return false;
    },
  };
  return (
    <View
      {...touches}
      style={[
        styles.frame,
        {
          backgroundColor: solid,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <StatusBar style={onSolid === colors.shadow ? 'dark' : 'light'} />
      {drill && (
        <Text
          variant="titleMedium"
          style={[
            styles.drill,
            { backgroundColor: tones.drill.onSolid, color: tones.drill.solid },
          ]}
        >
          {t('emergency.drillExplained')}
        </Text>
      )}
      <ScrollView
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: bottom },
        ]}
      >
        <View style={styles.link}>
          <LinkBadge />
        </View>
        <View style={[styles.answers, !settled && styles.numb]}>{answers}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  drill: { padding: SPACE.sm, textAlign: 'center', fontWeight: '700' },
  scroller: { outlineOffset: -SPACE.xs },
  content: {
    ...pageStyle(),
    maxWidth: 1000,
    gap: SPACE.sm,
    paddingTop: SPACE.md,
  },
  sheet: { borderTopLeftRadius: SPACE.xl, borderTopRightRadius: SPACE.xl },
  link: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -SPACE.md,
    alignSelf: 'center',
  },
  answers: { ...pageStyle(), flexGrow: 0, gap: SPACE.sm },
  numb: { pointerEvents: 'none' },
});
