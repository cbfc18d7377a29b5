import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { StatusBar } from 'expo-status-bar';
import { Call112Button } from '@/components/emergency/Call112Button';
import { Heading } from '@/components/Heading';
import { Muted } from '@/components/Muted';
import { Title } from '@/components/Title';
import { BAND, SPACE, useAppTheme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  title?: string;
  lead?: string;
  children: ReactNode;
}

export function EntryFrame({ title, lead, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const red = dark ? BAND.dark : BAND.light;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar style="light" />
      <View style={{ height: top, backgroundColor: red }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          !wide && styles.grow,
          { paddingBottom: bottom + SPACE.lg },
        ]}
      >
        <View
          style={{
            backgroundColor: red,
            paddingTop: wide ? 56 : SPACE.xl,
            paddingBottom: wide ? SPACE.xl : SPACE.md,
          }}
        >
          <View style={[styles.column, styles.brand]}>
            <Image
              aria-hidden
              source={require('@/assets/notification-icon.png')}
              style={styles.mark}
            />
            <View style={styles.fill}>
              <Title variant="headlineMedium" style={styles.onBand}>
                Aidbell
              </Title>
              <Text variant="bodyMedium" style={styles.onBand}>
                {t('entry.tagline')}
              </Text>
            </View>
          </View>
        </View>
        <Svg
          aria-hidden
          width="100%"
          height={wide ? 72 : 32}
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
          style={styles.slant}
        >
          <Path d="M0 0H1V0.05L0 1Z" fill={red} />
        </Svg>
        <View style={[styles.column, styles.grow]}>
          {title && (
            <View style={styles.titles}>
              <Heading level={1} variant="headlineSmall">
                {title}
              </Heading>
              {lead && <Muted>{lead}</Muted>}
            </View>
          )}
          {children}
          <View style={styles.urgent}>
            <Muted variant="bodySmall" style={styles.centred}>
              {t('entry.emergencyNow')}
            </Muted>
            <Call112Button />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center' },
  mark: { width: 56, height: 56 },
  onBand: { color: BAND.text },
  slant: { marginTop: -1, marginBottom: SPACE.lg },
  titles: { gap: SPACE.xs },
  urgent: { marginTop: 'auto', paddingTop: SPACE.lg, gap: SPACE.sm },
  centred: { textAlign: 'center' },
});
