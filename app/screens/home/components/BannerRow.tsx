import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TARGET, useAppTheme } from '@/constants/theme';
import type { Banner } from '../hooks/useBanners';

/** At a font scale of 2, this fits three lines of a clipped title. */
const MAX_CLIPPED_TITLE_SCALE = 1.5;

interface Props {
  banner: Banner;
  /** Truncates the text, so that every banner has the same height. */
  clipped?: boolean;
}

export function BannerRow({
  banner: { icon, tone, solid, title, detail, onPress },
  clipped,
}: Props): ReactElement {
  const { tones, fonts } = useAppTheme();
  const colors = tones[tone];
  const { fontScale } = useWindowDimensions();
  const [backgroundColor, color] = solid
    ? [colors.solid, colors.onSolid]
    : [colors.soft, colors.onSoft];
  const clippedHeight = TARGET * Math.max(1, fontScale);
  const titleLineHeight =
    fonts.titleSmall.lineHeight * Math.min(fontScale, MAX_CLIPPED_TITLE_SCALE);
  const clippedLineCount = detail
    ? 1
    : Math.floor(clippedHeight / titleLineHeight);
  const lineCount = clipped ? clippedLineCount : undefined;
  const style = [
    styles.banner,
    clipped ? { minHeight: clippedHeight } : styles.unclipped,
    { backgroundColor },
  ];
  const content = (
    <>
      <Icon source={icon} size={24} color={color} />
      <View style={styles.text}>
        <Text
          variant="titleSmall"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={clipped ? MAX_CLIPPED_TITLE_SCALE : undefined}
          style={[styles.title, { color }]}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="bodySmall" numberOfLines={lineCount} style={{ color }}>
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
  unclipped: { minHeight: 58, paddingVertical: SPACE.sm },
  text: { flex: 1 },
  title: { fontWeight: '700', letterSpacing: 0 },
});
