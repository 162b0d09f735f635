import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Column<Item, Sort> {
  title: string;
  /** Its part of the table's width. */
  flex: number;
  isNumeric?: boolean;
  sort?: Sort;
  cell: (item: Item) => ReactNode;
}

interface Props<Item> {
  item: Item;
  index: number;
  columns: Column<Item, unknown>[];
  isOpen: boolean;
  isSelected?: boolean;
  isTabStop: boolean;
  takesFocus: boolean;
  onFocus: () => void;
  onMove: (toIndex: number) => void;
  onOpen: () => void;
}

const arrowSteps: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export function TableRow<Item>(props: Props<Item>) {
  const {
    item,
    index,
    columns,
    isOpen,
    isSelected,
    isTabStop,
    takesFocus,
    onFocus,
    onMove,
    onOpen,
  } = props;
  const colors = useColors();
  const ref = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (takesFocus) ref.current?.focus();
  }, [takesFocus]);

  const keyboard = {
    ref,
    tabIndex: isTabStop ? 0 : -1,
    onFocus,
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const { key } = event.nativeEvent;
      const step = arrowSteps[key];
      if (!step && key !== ' ') return;
      event.preventDefault();
      if (step) onMove(index + step);
      else onOpen();
    },
  } as const;

  return (
    <Touchable
      role="row"
      // Counted from 1, after the header.
      aria-rowindex={index + 2}
      aria-current={isOpen}
      aria-selected={isSelected}
      onPress={onOpen}
      {...keyboard}
      style={[
        rowStyles.row,
        rowStyles.inBody,
        (isOpen || isSelected) && { backgroundColor: colors.accentSoft },
      ]}
    >
      {columns.map(({ title, flex, isNumeric, cell }) => (
        <View
          key={title}
          role="cell"
          style={[rowStyles.cell, isNumeric && rowStyles.numeric, { flex }]}
        >
          {cell(item)}
        </View>
      ))}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.lg },
  // The focus ring goes inside, where the list's edge does not cut it.
  inBody: { paddingVertical: space.md, outlineOffset: -2 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  numeric: { justifyContent: 'flex-end', paddingRight: space.lg },
});
