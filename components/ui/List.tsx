import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'onScroll' | 'onLoad' | 'getItemType' | 'onViewableItemsChanged'
> {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  gap?: number;
  /** For a list that is scrolled to an index: keeps it there while the rows above are measured. */
  holdsPosition?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** Every long list: virtualised, clear of the bars, and tappable while the keyboard is up. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  empty,
  gap = SPACE.between,
  holdsPosition = false,
  ...listProps
}: ListProps<Item>) {
  const paddingBottom = useBottomInset();

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header ? <View style={styles.stack}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.stack}>{footer}</View> : null}
      ListEmptyComponent={<>{empty}</>}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // On by default, it would hide a row that is added at the top.
      maintainVisibleContentPosition={{ disabled: !holdsPosition }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.card },
  stack: { gap: SPACE.between, paddingBottom: SPACE.between },
});
