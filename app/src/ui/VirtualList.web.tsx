import { FlatList } from 'react-native';

import type { VirtualListProps } from './VirtualList';

/**
 * FlashList reuses its rows out of order, and a browser's Tab key and screen reader follow that
 * order. It also loses its place whenever another screen covers it.
 */
export function VirtualList<Item extends { id: string }>(props: VirtualListProps<Item>) {
  return (
    <FlatList
      {...props}
      windowSize={2.5}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}
