import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from './QueryView';
import { useRefresh } from './Screen';
import { useSectionInset } from './Section';
import { Spinner } from './Spinner';
import { radius, space, useColors } from './theme';

interface Props<Item> {
  /** From `useInfiniteQuery(pagedQuery(…))`. */
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A list of any length, which draws only the rows in sight. It belongs in a `fixed` screen. */
export function PagedList<Item extends { id: string }>({ query, empty, children }: Props<Item>) {
  const colors = useColors();
  const { isRefreshing, refresh } = useRefresh();
  const cell = { paddingHorizontal: useSectionInset(), backgroundColor: colors.surface };

  return (
    <QueryView query={query} empty={empty}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <View
              style={[cell, index === 0 && styles.first, index === items.length - 1 && styles.last]}
            >
              {children(item)}
            </View>
          )}
          ListFooterComponent={
            <View style={styles.footer}>{query.isFetchingNextPage && <Spinner />}</View>
          }
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
          onEndReachedThreshold={1}
          refreshing={isRefreshing}
          onRefresh={refresh}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  first: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.section,
    borderTopRightRadius: radius.section,
  },
  last: {
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.section,
    borderBottomRightRadius: radius.section,
  },
  footer: { height: space.huge, justifyContent: 'center' },
});
