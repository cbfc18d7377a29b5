import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useAppTheme } from '@/constants/theme';
import type { Span } from '@/contract/coverage';

interface Props {
  state: Span['state'];
  /** Without it, the size is that of a legend's swatch. */
  style?: StyleProp<ViewStyle>;
}

function Hatching(): ReactElement {
  const id = useId();
  const { soft, text } = useAppTheme().tones.danger;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
          <Rect width={8} height={8} fill={soft} />
          <Path d="M-2 2l4-4M0 8l8-8M6 10l4-4" stroke={text} strokeWidth={2} />
        </Pattern>
      </Defs>
      <Rect
        width="100%"
        height="100%"
        fill={`url(#${id})`}
        stroke={text}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** Each state has a shape of its own: full, half-height, hatched or empty. */
export function Stretch({ state, style = styles.swatch }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.stretch,
        { backgroundColor: colors.surfaceVariant },
        state === 'gap' && styles.gap,
        style,
      ]}
    >
      {state === 'gap' && <Hatching />}
      {(state === 'several' || state === 'one') && (
        <View style={[styles[state], { backgroundColor: colors.primary }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stretch: { justifyContent: 'flex-end', overflow: 'hidden' },
  swatch: { width: 24, height: 20, borderRadius: 2 },
  // Five minutes between two shifts must show on a phone too.
  gap: { minWidth: 6 },
  several: { height: '100%' },
  one: { height: '50%' },
});
