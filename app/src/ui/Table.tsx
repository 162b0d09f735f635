import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryView } from './QueryView';
import { Stack } from './Stack';
import { TableHeader, type Sorting } from './TableHeader';
import { TableRow, type Column } from './TableRow';
import { radius, space, useColors } from './theme';
import { usePaging } from './use-paging';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface RowsProps<Item, Sort> {
  /** From `useInfiniteQuery(pagedQuery(…))`. */
  query: UseInfiniteQueryResult<Item[]>;
  columns: Column<Item, Sort>[];
  /** The row whose detail is showing. */
  openId?: string;
  /** Given only while rows are being selected, which `onOpen` then does. */
  isSelected?: (id: string) => boolean;
  onOpen: (item: Item) => void;
}

interface Props<Item, Sort> extends RowsProps<Item, Sort> {
  label: string;
  empty: ReactNode;
  sorting?: Sorting<Sort>;
  onSort?: (sorting: Sorting<Sort>) => void;
  /** The rows go back to their top when this changes. */
  rowsKey: string;
}

/** The `PagedList` of a wide window. Tab stops at one row, and the arrow keys move among them. */
export function Table<Item extends { id: string }, Sort>(props: Props<Item, Sort>) {
  const { label, empty, sorting, onSort, rowsKey, ...rows } = props;
  const colors = useColors();
  return (
    <QueryView query={rows.query} empty={empty}>
      {(items) => (
        <Stack
          grow
          role="grid"
          aria-label={label}
          aria-multiselectable={rows.isSelected && true}
          aria-rowcount={rows.query.hasNextPage ? -1 : items.length + 1}
          style={[styles.table, { backgroundColor: colors.surface }]}
        >
          <TableHeader columns={rows.columns} sorting={sorting} onSort={onSort} />
          <Rows key={rowsKey} {...rows} />
        </Stack>
      )}
    </QueryView>
  );
}

type OnSight = NonNullable<VirtualListProps<unknown>['onViewableItemsChanged']>;

function Rows<Item extends { id: string }, Sort>(props: RowsProps<Item, Sort>) {
  const { query, columns, openId, isSelected, onOpen } = props;
  const items = query.data ?? [];
  const [stop, setStop] = useState({ index: 0, takesFocus: false });
  const stopIndex = Math.max(0, Math.min(stop.index, items.length - 1));
  // The next page's first row takes the focus when it comes.
  const canMoveTo = (index: number) => index in items || (index > 0 && query.hasNextPage);

  const keepStopInSight = useCallback<OnSight>(({ viewableItems }) => {
    const inSight = viewableItems.flatMap(({ index }) => index ?? []);
    setStop((last) =>
      last.takesFocus || inSight.includes(last.index)
        ? last
        : { index: inSight[0] ?? 0, takesFocus: false },
    );
  }, []);

  return (
    <VirtualList
      {...usePaging(query)}
      data={items}
      onViewableItemsChanged={keepStopInSight}
      renderItem={({ item, index }) => (
        <TableRow
          item={item}
          index={index}
          columns={columns}
          isOpen={item.id === openId}
          isSelected={isSelected?.(item.id)}
          isTabStop={index === stopIndex}
          takesFocus={index === stopIndex && stop.takesFocus}
          onFocus={() => setStop({ index, takesFocus: false })}
          onMove={(to) => canMoveTo(to) && setStop({ index: to, takesFocus: true })}
          onOpen={() => onOpen(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: space.xl, borderRadius: radius.section, overflow: 'hidden' },
});
