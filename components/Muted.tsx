import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from '@/constants/theme';

/** Supporting text. */
export function Muted({
  variant = 'bodyMedium',
  style,
  ...rest
}: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...rest}
    />
  );
}
