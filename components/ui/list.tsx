import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { CONTENT_COLUMN } from '~/lib/theme';

/** How far beyond the screen rows are kept drawn. Each such row is redrawn on every keystroke of a search. */
const DRAW_DISTANCE = 120;

const getItemId = (item: { id: string }) => item.id;

export interface ListProps<Item> {
  items: Item[];
  /** `previousItem` lets a row start a section. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A recycling list in the screen's content column. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  header,
  empty,
  onEndReached,
  scrollResetKey,
}: ListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);
  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={CONTENT_COLUMN}>{renderItem(item, items[index - 1])}</View>
    ),
    [items, renderItem],
  );

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={items}
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      ListHeaderComponent={<View style={CONTENT_COLUMN}>{header}</View>}
      ListFooterComponent={
        <View className="pb-6" style={CONTENT_COLUMN}>
          {items.length === 0 && empty}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // Unlike keyboardDismissMode, this never reacts to scrollToTop.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
