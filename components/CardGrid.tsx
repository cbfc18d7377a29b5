import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACE } from '@/constants/theme';
import { pageStyle } from './Page';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  minWidth?: number;
  maxColumns?: number;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  hasFab?: boolean;
}

/** A virtualised page of cards, in as many columns as the width allows. */
export function CardGrid<Item>({
  items,
  keyOf,
  children,
  minWidth = 340,
  maxColumns = Infinity,
  header,
  footer,
  empty,
  hasFab,
}: Props<Item>): ReactElement {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const fitting = Math.floor(
    (width - SPACE.lg) / (minWidth * window.fontScale + SPACE.lg)
  );
  const columns = Math.max(1, Math.min(fitting, maxColumns));
  const rows = Array.from(
    { length: Math.ceil(items.length / columns) },
    (_, row) => items.slice(row * columns, (row + 1) * columns)
  );

  return (
    <FlatList
      data={rows}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      contentContainerStyle={pageStyle({ wide: true, hasFab })}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.stack}
      ListEmptyComponent={empty}
      windowSize={7}
      keyExtractor={([first]) => keyOf(first)}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(item => (
            <View
              key={keyOf(item)}
              style={[styles.cell, { width: `${100 / columns}%` }]}
            >
              {children(item)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', marginHorizontal: -SPACE.sm },
  cell: { paddingHorizontal: SPACE.sm },
});
