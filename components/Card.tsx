import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, useAppTheme } from '@/constants/theme';

/** The raised surface under panels, cards and tiles. */
export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS,
    borderWidth: 1,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)',
  },
});
