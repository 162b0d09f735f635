// Each invoice's net amount by cost centre.
import { sql, type NotNull } from 'kysely';

import { inAnalysis } from '../../db/analysis.ts';
import type { Db, Tx } from '../../db/database.ts';
import { rowsWithCostCentre } from './cost-centres.ts';

/** For a query on `invoices`. */
export const hasStoredTotals = sql<boolean>`exists (
  select from cost_centre_totals as stored
  where (stored.invoice_id, stored.edition) = (invoices.id, invoices.edition) and parts is not null
)`;

export async function totalsByCostCentre(tx: Tx, companyId: string, invoiceIds: string[]) {
  const stored = await tx
    .selectFrom('costCentreTotals')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .where('invoiceId', '=', sql<string>`any(${invoiceIds})`)
    .whereRef('costCentreTotals.edition', '=', 'invoices.edition')
    .where('parts', 'is not', null)
    .select(['invoiceId', 'parts'])
    .$narrowType<{ parts: NotNull }>()
    .execute();
  const others = invoiceIds.filter((id) => !stored.some(({ invoiceId }) => invoiceId === id));
  return [
    ...stored.flatMap(({ invoiceId, parts }) => parts.map((part) => ({ ...part, invoiceId }))),
    ...(others.length > 0 ? await sumRows(tx, companyId, others) : []),
  ];
}

/**
 * It claims the row and then sums under no lock, so that no manager waits for it. A change of cost
 * centre meanwhile deletes the claim, and a correction outdates the edition.
 */
export async function storeTotals(
  db: Db,
  { id: invoiceId, companyId, edition }: { id: string; companyId: string; edition: number },
): Promise<void> {
  const claimed = { invoiceId, edition, claim: crypto.randomUUID() };
  await db.transaction().execute(async (tx) => {
    await tx.selectFrom('companies').where('id', '=', companyId).select('id').forShare().execute();
    await tx
      .insertInto('costCentreTotals')
      .values(claimed)
      .onConflict((stale) => stale.column('invoiceId').doUpdateSet({ ...claimed, parts: null }))
      .execute();
  });

  const sums = await inAnalysis(db, (tx) => sumRows(tx, companyId, [invoiceId]));
  await db
    .updateTable('costCentreTotals')
    .set({ parts: JSON.stringify(sums, ['name', 'netCents']) })
    .where((eb) => eb.and(claimed))
    .execute();
}

async function sumRows(tx: Tx, companyId: string, invoiceIds: string[]) {
  return tx
    .selectFrom(await rowsWithCostCentre(tx, companyId, invoiceIds))
    .select(['invoiceId', 'costCentre as name', sql<number>`sum(net_cents)`.as('netCents')])
    .groupBy(['invoiceId', 'costCentre'])
    .execute();
}
