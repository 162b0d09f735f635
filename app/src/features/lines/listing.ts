import {
  lineKinds,
  lineSorts,
  lineStatuses,
  type LineSort,
} from '@telecom/contract/features/lines/rules';
import type { LineFilter } from '@telecom/contract/features/lines/schemas';

import type { Sorting } from '../../ui/TableHeader';

type Listing = LineFilter & Sorting<LineSort>;

/** `line` is the id of the line whose detail is beside the table. */
export type LinesParams = Partial<Listing> & { line?: string };

/** The filter and the sort live in the URL, where anything may have been typed. */
export function readListing(params: LinesParams = {}) {
  const filter: LineFilter = {
    q: typeof params.q === 'string' ? params.q : undefined,
    kind: lineKinds.find((kind) => kind === params.kind),
    status: lineStatuses.find((status) => status === params.status),
    costCentre: (typeof params.costCentre === 'string' && params.costCentre) || undefined,
  };
  const listing: Listing = {
    ...filter,
    sort: lineSorts.find((sort) => sort === params.sort) ?? 'number',
    order: params.order === 'desc' ? 'desc' : 'asc',
  };
  return { filter, listing };
}
