import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { matchesFilter } from '../lines/filter.ts';
import { visibleLines } from '../lines/scope.ts';
import { requireInvoice } from './require-invoice.ts';

export async function listInvoiceRows(
  { db }: Context,
  { caller, params, query }: Request<'listInvoiceRows'>,
) {
  const invoice = await requireInvoice(db, caller, params.invoiceId);
  const lineOfRow = visibleLines(db, caller)
    .select((eb) =>
      jsonBuildObject({
        id: eb.ref('lines.id'),
        number: eb.ref('lines.number'),
        holderName: holderNameOf(eb.ref('lines.id'), caller.companyId),
      }).as('line'),
    )
    .where('lines.id', '=', sql.ref<string>('invoiceRows.lineId'));

  let rows = db
    .selectFrom('invoiceRows')
    .where('invoiceId', '=', invoice.id)
    .select(['position', 'category', 'description', 'netCents'])
    .select([sql<string>`position::text`.as('id'), lineOfRow.as('line')])
    .orderBy('position')
    .limit(query.limit + 1);

  if (query.category) rows = rows.where('category', '=', query.category);
  if (query.q) {
    const matching = db
      .selectFrom('lineDirectory')
      .where('companyId', '=', invoice.companyId)
      .where(matchesFilter({ q: query.q }))
      .select('lineId');
    rows = rows.where('lineId', 'in', matching);
  }
  if (query.cursor) rows = rows.where('position', '>', readCursor(query.cursor, z.int32()));
  return toPage(await rows.execute(), query.limit, (row) => row.position);
}
