import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from './QueryView';
import { useSectionInset } from './Section';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { usePaging } from './use-paging';
import { VirtualList } from './VirtualList';

interface Props<Item> {
  /** From `useInfiniteQuery(pagedQuery(…))`. */
  query: UseInfiniteQueryResult<Item[]>;
  empty: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  /** The heading, such as its month, that an item stands under. */
  groupOf?: (item: Item) => string;
  /** Sets tall rows apart with a line. */
  ruled?: boolean;
  children: (item: Item) => ReactNode;
}

/** A list of any length, which draws only the rows in sight. It belongs in a `fixed` screen. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  header,
  groupOf,
  ruled,
  children,
}: Props<Item>) {
  const colors = useColors();
  const cell = { paddingHorizontal: useSectionInset(), backgroundColor: colors.surface };
  const rule = { borderTopWidth: 1, borderColor: colors.line };
  const items = query.data ?? [];

  function renderItem({ item, index }: { item: Item; index: number }) {
    const group = groupOf?.(item);
    const isEdge = (neighbour?: Item) => !neighbour || groupOf?.(neighbour) !== group;
    const isFirst = isEdge(items[index - 1]);
    return (
      <>
        {isFirst && group !== undefined && (
          <View style={[styles.group, index > 0 && styles.laterGroup]}>
            <Text variant="label" tone="muted" level={2}>
              {group}
            </Text>
          </View>
        )}
        <View style={[cell, isFirst && styles.first, isEdge(items[index + 1]) && styles.last]}>
          <View style={ruled && [styles.tall, !isFirst && rule]}>{children(item)}</View>
        </View>
      </>
    );
  }

  return (
    <View style={styles.bleed}>
      <VirtualList
        {...usePaging(query)}
        tabIndex={0}
        data={items}
        contentContainerStyle={styles.content}
        renderItem={renderItem}
        ListHeaderComponent={
          <Stack gap="lg" style={Boolean(header) && styles.header}>
            {header}
            <QueryView query={query} empty={empty}>
              {() => null}
            </QueryView>
          </Stack>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches into the screen's margins, so that it cuts neither a focus ring nor sliding chips.
  bleed: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
  header: { paddingBottom: space.lg },
  group: { paddingBottom: space.sm },
  laterGroup: { paddingTop: space.lg },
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
  tall: { paddingTop: space.md, paddingBottom: space.lg },
});
