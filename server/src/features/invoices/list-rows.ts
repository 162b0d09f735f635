import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { matchesFilter } from '../lines/filter.ts';
import { namedLine } from '../lines/named-line.ts';
import { requireInvoice } from './require-invoice.ts';

export async function listInvoiceRows(
  { db }: Context,
  { caller, params, query }: Request<'listInvoiceRows'>,
) {
  const invoice = await requireInvoice(db, caller, params.invoiceId);
  const lineOfRow = namedLine(db, caller, 'invoiceRows.lineId');

  let rows = db
    .selectFrom('invoiceRows')
    .where('invoiceId', '=', invoice.id)
    .select(['position', 'category', 'description', 'netCents'])
    .select([sql<string>`position::text`.as('id'), lineOfRow.as('line')]);

  if (query.category) rows = rows.where('category', '=', query.category);
  if (query.q) {
    const matching = db
      .selectFrom('lineDirectory')
      .where('companyId', '=', invoice.companyId)
      .where(matchesFilter({ q: query.q }))
      .select('lineId');
    rows = rows.where('lineId', 'in', matching);
  }
  return readPage(rows, query, {
    table: 'invoiceRows',
    by: { position: z.int32() },
    direction: 'asc',
  });
}
