import { addDays } from '@telecom/contract/calendar';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import { tuneForAnalysis } from '../../db/analysis.ts';
import { lock, type Db } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { storeChanges } from './changes.ts';
import { comparisonOf, hasAllRows, storedCauses } from './comparison.ts';
import { hasStoredTotals, storeTotals } from './cost-centre-totals.ts';

/** As far back as spend over time reaches. */
const RECENT_DAYS = 400;

/** It only saves reads their time: whatever it has not stored is worked out from the rows. */
export const analyseLargeInvoices: Sweep = {
  name: 'analyse-large-invoices',
  every: 'minute',
  async run({ db, clock }) {
    const since = addDays(todayInRome(clock), -RECENT_DAYS);
    for (const invoice of await largeInvoices(db, since)) {
      if (!invoice.hasTotals) await storeTotals(db, invoice);
      if (!invoice.causes) await storeComparison(db, invoice);
    }
    await forgetChangesBefore(db, since);
  },
};

function largeInvoices(db: Db, since: string) {
  // The condition is that of the index `large_invoices`.
  const large = sql<string>`any(array(select invoice_id from invoice_totals where row_count > 1000))`;
  return db
    .selectFrom('invoices')
    .where('id', '=', large)
    .where('issuedAt', '>=', since)
    .where(hasAllRows)
    .select(['id', 'companyId', 'edition'])
    .select([hasStoredTotals.as('hasTotals'), storedCauses.as('causes')])
    .orderBy('issuedAt', 'desc')
    .execute();
}

function storeComparison(db: Db, invoice: { id: string }) {
  return db.transaction().execute(async (tx) => {
    await lock(tx, analyseLargeInvoices.name);
    await tuneForAnalysis(tx);
    const comparison = await comparisonOf(tx, invoice);
    if (comparison?.isItemised && !comparison.storedCauses) await storeChanges(tx, comparison);
  });
}

async function forgetChangesBefore(db: Db, day: string) {
  await sql`
    with forgotten as (
      delete from invoice_comparisons
      where (select issued_at from invoices where id = invoice_id) < ${day}
      returning invoice_id
    )
    delete from invoice_changes where exists (table forgotten) and invoice_id in (table forgotten)
  `.execute(db);
}
