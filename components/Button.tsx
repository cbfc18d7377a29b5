import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon } from 'react-native-paper';
import type { IconName } from '@/constants/icons';
import {
  RADIUS,
  SPACE,
  TARGET,
  useAppTheme,
  type Tone,
} from '@/constants/theme';
import { Title } from './Title';
import { Touchable } from './Touchable';

/** What a notice, snackbar or empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props extends AccessibilityProps {
  mode?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  large?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Unlike Paper's own button, this one wraps a long label instead of cutting it. */
export function Button({
  mode = 'contained',
  tone = 'primary',
  icon,
  loading,
  disabled,
  large,
  onPress,
  style,
  children,
  ...access
}: Props): ReactElement {
  const { colors, tones } = useAppTheme();
  const { solid, onSolid, soft, onSoft, text } = tones[tone];
  const [fill, ink] = {
    contained: [solid, onSolid],
    'contained-tonal': [soft, onSoft],
    outlined: [undefined, text],
    text: [undefined, text],
  }[mode];
  const color = disabled ? colors.onSurfaceDisabled : ink;
  return (
    <Touchable
      {...access}
      aria-busy={loading}
      disabled={disabled}
      // It stays enabled while loading, or the keyboard would lose its place.
      onPress={() => !loading && onPress()}
      style={[
        styles.button,
        large && styles.large,
        mode === 'text' && styles.text,
        mode === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        { backgroundColor: fill && disabled ? colors.surfaceDisabled : fill },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon source={icon} size={large ? 28 : 20} color={color} />
      )}
      <Title
        variant={large ? 'titleLarge' : 'labelLarge'}
        style={[styles.label, { color }]}
      >
        {children}
      </Title>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  large: { minHeight: 64 },
  text: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
});
