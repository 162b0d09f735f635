import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { rowStyles, type Column } from './TableRow';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

export interface Sorting<Sort> {
  sort: Sort;
  order: 'asc' | 'desc';
}

interface Props<Sort> {
  columns: Column<never, Sort>[];
  sorting?: Sorting<Sort>;
  onSort?: (sorting: Sorting<Sort>) => void;
}

const orders = {
  asc: { aria: 'ascending', icon: ArrowUp, tone: 'accent', next: 'desc' },
  desc: { aria: 'descending', icon: ArrowDown, tone: 'accent', next: 'asc' },
  unsorted: { aria: undefined, icon: ChevronsUpDown, tone: 'muted', next: 'asc' },
} as const;

export function TableHeader<Sort>({ columns, sorting, onSort }: Props<Sort>) {
  const colors = useColors();
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[rowStyles.row, styles.header, { borderColor: colors.line }]}
    >
      {columns.map(({ title, flex, isNumeric, sort }) => {
        const { aria, icon, tone, next } =
          orders[sorting && sort === sorting.sort ? sorting.order : 'unsorted'];
        const name = (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        );
        return (
          <View
            key={title}
            role="columnheader"
            aria-sort={aria}
            style={[rowStyles.cell, isNumeric && rowStyles.numeric, { flex }]}
          >
            {sort === undefined ? (
              name
            ) : (
              <Touchable onPress={() => onSort?.({ sort, order: next })} style={styles.sorter}>
                {name}
                <Icon icon={icon} tone={tone} size={16} />
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET + space.sm, paddingVertical: space.xs, borderBottomWidth: 1 },
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
