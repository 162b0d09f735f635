// What a load of invoices, or of their rows, does beyond replacing records by key.
import { sql } from 'kysely';

import { columnList } from '../../db/copy.ts';
import type { Tx } from '../../db/database.ts';
import type { Storing } from '../feed/kind.ts';

/** What the document says. A payment changes none of it, so the stored files stay good. */
const printed = [
  'companyId',
  'number',
  'issuedAt',
  'dueAt',
  'amountCents',
  'vatCents',
  'rowCount',
  'revision',
];
const printedInRows = ['lineId', 'category', 'description', 'netCents'];

const differ = (columns: string[]) =>
  sql`(${columnList(columns, 'stored')}) is distinct from (${columnList(columns, 'latest')})`;

export async function storeInvoices({ tx, replaceByKey }: Storing): Promise<number> {
  await disarmReplays(tx);
  const { rows } = await sql<{ id: string }>`
    update invoices as stored set edition = edition + 1
    from (select distinct on (id) * from staged order by id, ordinal desc) as latest
    where latest.id = stored.id and ${differ(printed)}
    returning stored.id
  `.execute(tx);
  const corrected = rows.map((row) => row.id);

  const changed = await replaceByKey();
  await sql`
    delete from invoice_rows using invoices
    where invoices.id = any(${corrected}) and invoice_id = invoices.id and position > row_count
  `.execute(tx);
  await recountTotals(tx, corrected);
  return changed;
}

export async function storeRows({ tx, replaceByKey }: Storing): Promise<number> {
  const { rows } = await sql<{ id: string }>`
    with latest as (
      select distinct on (invoice_id, position) *
      from staged
      order by invoice_id, position, ordinal desc
    )
    update invoices set edition = edition + 1
    where id in (
      select invoice_id
      from latest left join invoice_rows as stored using (invoice_id, position)
      where ${differ(printedInRows)}
    )
    returning id
  `.execute(tx);
  const corrected = rows.map((row) => row.id);

  const changed = await replaceByKey();
  await recountTotals(tx, corrected);
  return changed;
}

/** An older revision never replaces a newer one, and only a newer one undoes a payment. */
async function disarmReplays(tx: Tx) {
  const everSeen = sql`(
    select id, revision, is_paid from staged
    union all
    select id, revision, is_paid from invoices where id in (select id from staged)
  )`;
  await sql`
    delete from staged using ${everSeen} as seen
    where seen.id = staged.id and seen.revision > staged.revision
  `.execute(tx);
  await sql`
    update staged set is_paid = true from ${everSeen} as seen
    where (seen.id, seen.revision) = (staged.id, staged.revision)
      and seen.is_paid and not staged.is_paid
  `.execute(tx);
}

async function recountTotals(tx: Tx, invoiceIds: string[]) {
  await sql`delete from invoice_totals where invoice_id = any(${invoiceIds})`.execute(tx);
  await sql`
    insert into invoice_totals (invoice_id, category, net_cents, row_count)
    select invoice_id, category, sum(net_cents), count(*)
    from invoice_rows
    where invoice_id = any(${invoiceIds})
    group by invoice_id, category
  `.execute(tx);
}
