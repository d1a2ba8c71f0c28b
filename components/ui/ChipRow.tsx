import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

interface ChipRowProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderChip: (item: Item) => ReactElement;
}

/** One line of chips that scrolls out to the screen's edges. */
export function ChipRow<Item>({ items, keyOf, renderChip }: ChipRowProps<Item>) {
  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderChip(item)}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  chips: { gap: 6, paddingHorizontal: SPACE.gutter },
});
