import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

type Props = ComponentProps<typeof Text> & { level?: 1 | 2 | 3 };

export function Heading({
  level = 2,
  variant = 'titleMedium',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={variant}
      style={[styles.heading, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ heading: { fontWeight: '700' } });
