import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useRefresh } from '../api/use-refresh';

export interface VirtualListProps<Item> extends Pick<
  FlashListProps<Item>,
  'contentContainerStyle' | 'tabIndex'
> {
  data: Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached: () => void;
  /** Must stay the same function for as long as the list is there. */
  onViewableItemsChanged?: (change: { viewableItems: { index?: number | null }[] }) => void;
}

/** Draws only the rows near those in sight, and refreshes when it is pulled. */
export function VirtualList<Item extends { id: string }>(props: VirtualListProps<Item>) {
  const { isRefreshing, refresh } = useRefresh();
  return (
    <FlashList
      {...props}
      keyExtractor={({ id }) => id}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
