// Each invoice's net amount by cost centre.
import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { rowsWithCostCentre } from './cost-centres.ts';

/** For a query on `invoices`. */
export const hasStoredTotals = sql<boolean>`exists (
  select from cost_centre_totals as stored
  where (stored.invoice_id, stored.edition) = (invoices.id, invoices.edition)
)`;

export async function totalsByCostCentre(tx: Tx, companyId: string, invoiceIds: string[]) {
  const stored = await tx
    .selectFrom('costCentreTotals')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .where('invoiceId', '=', sql<string>`any(${invoiceIds})`)
    .whereRef('costCentreTotals.edition', '=', 'invoices.edition')
    .select(['invoiceId', 'parts'])
    .execute();
  const others = invoiceIds.filter((id) => !stored.some(({ invoiceId }) => invoiceId === id));
  return [
    ...stored.flatMap(({ invoiceId, parts }) => parts.map((part) => ({ ...part, invoiceId }))),
    ...(others.length > 0 ? await sumRows(tx, companyId, others) : []),
  ];
}

/** The edition is read before the rows, so a correction in between leaves the totals unused. */
export async function storeTotals(
  tx: Tx,
  { id: invoiceId, companyId, edition }: { id: string; companyId: string; edition: number },
): Promise<void> {
  // A change of cost centre waits for this lock, and then deletes the totals that it outdates.
  await tx.selectFrom('companies').where('id', '=', companyId).select('id').forShare().execute();
  const sums = await sumRows(tx, companyId, [invoiceId]);
  const parts = JSON.stringify(sums, ['name', 'netCents']);
  await tx
    .insertInto('costCentreTotals')
    .values({ invoiceId, edition, parts })
    .onConflict((stale) => stale.column('invoiceId').doUpdateSet({ edition, parts }))
    .execute();
}

async function sumRows(tx: Tx, companyId: string, invoiceIds: string[]) {
  return tx
    .selectFrom(await rowsWithCostCentre(tx, companyId, invoiceIds))
    .select(['invoiceId', 'costCentre as name', sql<number>`sum(net_cents)`.as('netCents')])
    .groupBy(['invoiceId', 'costCentre'])
    .execute();
}
