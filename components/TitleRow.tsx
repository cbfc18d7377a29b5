import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/theme';

interface Props {
  title: string;
  variant?: 'titleSmall' | 'titleMedium';
  children: ReactNode;
}

/** A title with a tag opposite, which drops under it when both do not fit. */
export function TitleRow({
  title,
  variant = 'titleSmall',
  children,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={variant} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1, fontWeight: '700' },
});
