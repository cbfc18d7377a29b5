import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { Heading } from './Heading';
import { IconAction } from './IconAction';
import { LinkBadge } from './LinkBadge';

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** True leaves the screen; a function goes back within it. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  tone?: Tone;
}

export function AppBar({
  title,
  subtitle,
  back,
  actions,
  tone,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const color = tone ? tones[tone].onSolid : colors.onSurface;
  const backgroundColor = tone ? tones[tone].solid : colors.surface;
  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop: top,
          backgroundColor,
          borderColor: tone ? backgroundColor : colors.outlineVariant,
        },
      ]}
    >
      {tone && focused && (
        <StatusBar style={color === colors.shadow ? 'dark' : 'light'} />
      )}
      <View style={styles.row}>
        {back && (
          <IconAction
            icon="arrow-left"
            label={t('common.back')}
            color={color}
            onPress={back === true ? navigation.goBack : back}
          />
        )}
        <View style={[styles.titles, !back && styles.inset]}>
          <Heading
            level={1}
            variant="titleLarge"
            style={[styles.title, { color }]}
          >
            {title}
          </Heading>
          {subtitle ? (
            <Text
              variant="bodySmall"
              numberOfLines={1}
              style={{ color: tone ? color : colors.onSurfaceVariant }}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <View style={styles.badge}>{focused && <LinkBadge />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, zIndex: 1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  titles: { flex: 1 },
  inset: { paddingLeft: SPACE.md },
  title: { fontSize: 20, lineHeight: 26 },
  // Overlaps the bottom edge, so that showing it causes no layout shift.
  badge: {
    position: 'absolute',
    top: '100%',
    marginTop: -SPACE.sm,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
