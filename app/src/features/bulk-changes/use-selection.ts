import type { LineSelection } from '@telecom/contract/features/bulk-changes/schemas';
import type { LineFilter } from '@telecom/contract/features/lines/schemas';
import { useState } from 'react';

/** With `allOf`, the key of a filter, its lines are selected except `ids`. */
interface Ticks {
  ids: string[];
  allOf?: string;
}

const none: Ticks = { ids: [] };

export type Selection = ReturnType<typeof useSelection>;

/** Lines ticked one by one stay so through searches. "All" lasts only as long as its filter. */
export function useSelection(filter: LineFilter) {
  const [ticks, setTicks] = useState<Ticks>();
  const filterKey = JSON.stringify(filter);
  if (ticks?.allOf && ticks.allOf !== filterKey) setTicks(none);

  const { ids, allOf } = ticks ?? none;
  const isAll = allOf !== undefined;
  const lines: LineSelection = isAll ? { filter, exceptIds: ids } : { lineIds: ids };
  return {
    isActive: ticks !== undefined,
    isAll,
    /** The lines that were pressed: ticked, or with `isAll` unticked. */
    pressedCount: ids.length,
    lines,
    has: (id: string) => ids.includes(id) !== isAll,
    toggle: (id: string) =>
      setTicks({
        allOf,
        ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      }),
    selectNone: () => setTicks(none),
    selectAll: () => setTicks({ ids: [], allOf: filterKey }),
    end: () => setTicks(undefined),
  };
}
