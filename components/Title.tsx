import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type MD3TypescaleKey } from 'react-native-paper';
import { useAppTheme } from '@/constants/theme';

/** The size of body text at a font scale of 2. */
const MAX_SCALED_FONT_SIZE = 32;

export interface TitleProps extends ComponentProps<typeof Text> {
  variant?: `${MD3TypescaleKey}`;
}

/**
 * Bold text. As in the system's own type, large variants scale less than body
 * text, so that a long word still fits a phone's width.
 */
export function Title({
  variant = 'titleLarge',
  style,
  ...rest
}: TitleProps): ReactElement {
  const { fontSize } = useAppTheme().fonts[variant];
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / fontSize)}
      style={[styles.title, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ title: { fontWeight: '700' } });
