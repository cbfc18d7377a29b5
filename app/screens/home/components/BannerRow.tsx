import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import type { Banner } from '../hooks/useBanners';

interface Props {
  banner: Banner;
  /** Keeps to two lines, so that every banner is equally high. */
  clipped?: boolean;
}

export function BannerRow({
  banner: { icon, tone, solid, title, detail, onPress },
  clipped,
}: Props): ReactElement {
  const colors = useAppTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  const [backgroundColor, color] = solid
    ? [colors.solid, colors.onSolid]
    : [colors.soft, colors.onSoft];
  const lines = clipped ? (detail ? 1 : 2) : undefined;
  const style = [
    styles.banner,
    clipped ? { minHeight: TARGET * Math.max(1, fontScale) } : styles.roomy,
    { backgroundColor },
  ];
  const content = (
    <>
      <Icon source={icon} size={24} color={color} />
      <View style={styles.words}>
        <Text
          variant="titleSmall"
          numberOfLines={lines}
          style={[styles.title, { color }]}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="bodySmall" numberOfLines={lines} style={{ color }}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon source="chevron-right" size={20} color={color} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS,
  },
  roomy: { minHeight: 58, paddingVertical: SPACE.sm },
  words: { flex: 1 },
  title: { fontWeight: '700', letterSpacing: 0 },
});
