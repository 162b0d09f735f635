// Finds one page of a company's lines without reading them all.
import type { LineSort } from '@telecom/contract/features/lines/rules';
import { text } from '@telecom/contract/schema';
import type { ParsedInput } from '@telecom/contract/schemas';
import { sql, type AliasableExpression, type AliasedExpression } from 'kysely';
import { z } from 'zod';

import { columnList } from '../../db/copy.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { readCursor } from '../../http/paging.ts';
import { matchesFilter } from './filter.ts';

type Listing = ParsedInput<'listLines'>['query'];
type Entry = Tables['lineDirectory'];
type Entries = 'lineDirectory' | AliasedExpression<Entry, 'lineDirectory'>;
export type PageEntries = AliasableExpression<{ lineId: string; sortKey: string[] }>;

/** Each has an index in which these columns follow company, kind and status. */
const sortColumns = {
  number: ['number', 'lineId'],
  holder: ['holderKey', 'number', 'lineId'],
  offer: ['offerKey', 'number', 'lineId'],
  status: ['statusKey', 'number', 'lineId'],
} satisfies Record<LineSort, (keyof Entry)[]>;

/** Up to this many matches are quick to sort. More turn up soon enough along a sort's index. */
const FEW_MATCHES = 2000;

/** The first entries after the cursor: a page, and one more to tell whether another follows. */
export function firstEntries(db: Db, listing: Listing, entries: Entries = 'lineDirectory') {
  const { sort, order, cursor, limit } = listing;
  const columns = sortColumns[sort];
  const key = columnList(columns);
  const page = db
    .selectFrom(entries as 'lineDirectory')
    .select(['lineId', sql<string[]>`array[${key}]`.as('sortKey')])
    .where(matchesFilter(listing))
    .$call((query) => columns.reduce((sorted, column) => sorted.orderBy(column, order), query))
    .limit(limit + 1);
  if (!cursor) return page;

  const last = readCursor(cursor, z.array(text(80)).length(columns.length));
  return page.where(sql`(${key})`, order === 'asc' ? '>' : '<', sql`(${sql.join(last)})`);
}

/** As `firstEntries`, for a company of any size. */
export function companyEntries(db: Db, companyId: string, listing: Listing): PageEntries {
  const walked = firstOfEachGroup(db, companyId, listing);
  if (!listing.q && !listing.costCentre) return walked;

  const matches = db
    .selectFrom('lineDirectory')
    .selectAll()
    .where('companyId', '=', companyId)
    .where(matchesFilter(listing))
    .limit(FEW_MATCHES + 1);
  const areFew = sql<boolean>`(select count(*) <= ${FEW_MATCHES} from matches)`;

  // PostgreSQL runs only the branch whose condition holds.
  return sql`(
    with matches as materialized ${matches}
    ${firstEntries(db, listing, sql<Entry>`matches`.as('lineDirectory')).where(areFew)}
    union all
    ${walked.where(sql<boolean>`not ${areFew}`)}
  )`;
}

function firstOfEachGroup(db: Db, companyId: string, listing: Listing) {
  const inGroup = sql<boolean>`
    (company_id, kind, status) = (${companyId}, line_counts.kind, line_counts.status)
  `;
  return db
    .selectFrom('lineCounts')
    .crossJoinLateral(firstEntries(db, listing).where(inGroup).as('entry'))
    .where('lineCounts.companyId', '=', companyId)
    .selectAll('entry')
    .orderBy('entry.sortKey', listing.order)
    .limit(listing.limit + 1);
}
