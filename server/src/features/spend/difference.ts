import { sumOf } from '@telecom/contract/money';
import { cents, text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { inAnalysis } from '../../db/analysis.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { requireInvoice } from '../invoices/require-invoice.ts';
import { namedLine } from '../lines/named-line.ts';
import { causesIn, changesIn } from './changes.ts';
import { comparisonOf } from './comparison.ts';

export function getDifference({ db }: Context, { caller, params }: Request<'getDifference'>) {
  return inAnalysis(db, async (tx) => {
    const comparison = await comparisonOf(tx, await requireInvoice(tx, caller, params.invoiceId));
    if (!comparison) return { previous: null, differenceCents: 0, isItemised: false, causes: [] };

    const { invoice, previous, isItemised } = comparison;
    const differenceCents = invoice.amountCents - previous.amountCents;
    const causes = isItemised ? await causesIn(tx, comparison) : [];
    if (invoice.vatCents !== null && previous.vatCents !== null) {
      const taxCents = invoice.vatCents - previous.vatCents;
      causes.push({ cause: 'tax', differenceCents: taxCents, lineCount: 0 });
    }
    const restCents = differenceCents - sumOf(causes, 'differenceCents');
    causes.push({ cause: 'notItemised', differenceCents: restCents, lineCount: 0 });

    return {
      previous,
      differenceCents,
      isItemised,
      causes: causes.filter((cause) => cause.differenceCents !== 0 || cause.lineCount > 0),
    };
  });
}

const sortKey = z.tuple([cents, text(64)]);
const largestFirst = sql`-abs(difference_cents), coalesce(line_id, '')`;

export async function listCauseLines(
  { db }: Context,
  { caller, params, query }: Request<'listCauseLines'>,
) {
  const changes = await inAnalysis(db, async (tx) => {
    const comparison = await comparisonOf(tx, await requireInvoice(tx, caller, params.invoiceId));
    if (!comparison?.isItemised) return [];

    const line = namedLine(tx, caller, 'change.lineId');
    let page = tx
      .selectFrom(changesIn(comparison))
      .where('cause', '=', query.cause)
      .selectAll()
      .select([sql<string>`coalesce(line_id, '')`.as('id'), line.as('line')])
      .orderBy(largestFirst)
      .limit(query.limit + 1);
    if (query.cursor) {
      const after = readCursor(query.cursor, sortKey);
      page = page.where(sql<boolean>`(${largestFirst}) > (${sql.join(after)})`);
    }
    return page.execute();
  });
  return toPage(changes, query.limit, (last) => [-Math.abs(last.differenceCents), last.id]);
}
