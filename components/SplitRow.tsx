import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

interface Props {
  trailing: ReactNode;
  /** The vertical alignment when both are side by side. */
  alignItems?: FlexAlignType;
  children: ReactNode;
}

/**
 * Fills the rest of a parent row. `trailing` is to the right of `children`, or
 * below them in a narrow window.
 */
export function SplitRow({
  trailing,
  alignItems = 'center',
  children,
}: Props): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View style={isNarrow ? styles.column : [styles.row, { alignItems }]}>
      <View style={!isNarrow && styles.main}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1, gap: SPACE.xs },
  main: { flex: 1 },
});
