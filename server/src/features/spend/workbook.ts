import type { Language } from '@telecom/contract/language';
import { sql } from 'kysely';

import { inAnalysis } from '../../db/analysis.ts';
import type { Db, Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import { runOnThread } from '../../spreadsheets/threads.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { rowsWithCostCentre } from './cost-centres.ts';
import type writeSpend from './workbook.thread.ts';

/** One invoice, or all those issued in a month. */
export interface Exported {
  companyId: string;
  invoiceId?: string;
  month?: string;
}

export async function requireExported(db: Db, { companyId, invoiceId, month }: Exported) {
  const invoices = await db
    .selectFrom('invoices')
    .where('companyId', '=', companyId)
    .where(sql<boolean>`(id = ${invoiceId} or to_char(issued_at, 'YYYY-MM') = ${month})`)
    .selectAll()
    .orderBy('issuedAt')
    .orderBy('id')
    .execute();
  if (invoices.length === 0) throw new Refusal('nothingToExport');
  return invoices;
}

export async function spendWorkbook(db: Db, exported: Exported, language: Language) {
  const bills = await inAnalysis(db, async (tx) =>
    Array.fromAsync(await requireExported(tx, exported), async (invoice) => ({
      invoice,
      linesJson: await netByLine(tx, invoice),
    })),
  );
  const content = await runOnThread<typeof writeSpend>(
    new URL('workbook.thread.ts', import.meta.url).href,
    { bills, language },
  );
  const subject = exported.month ?? bills[0]!.invoice.number;
  return { filename: `spesa-${subject.replace(/\W+/g, '-')}.xlsx`, content: Buffer.from(content) };
}

/** A `LineNet` for each line, as text, which the event loop hands on without parsing it. */
async function netByLine(tx: Tx, { id, companyId }: { id: string; companyId: string }) {
  const { rows } = await sql<{ json: string | null }>`
    with by_category as (
      select line_id, cost_centre, category, sum(net_cents) as net_cents
      from ${await rowsWithCostCentre(tx, companyId, [id])}
      group by line_id, cost_centre, category
    ), by_line as materialized (
      select
        line_id,
        cost_centre,
        (select number from lines where id = line_id and company_id = ${companyId}) as number,
        json_object_agg(category, net_cents) as categories,
        sum(net_cents) as net_cents
      from by_category
      group by line_id, cost_centre
    )
    select json_agg(json_build_object(
      'of', case when line_id is null then 'company' else 'line' end,
      'costCentre', cost_centre,
      'number', number,
      'holderName', ${holderNameOf(sql.ref('byLine.lineId'), companyId)},
      'categories', categories,
      'netCents', net_cents
    ) order by cost_centre, number, line_id)::text as json
    from by_line
  `.execute(tx);
  return rows[0]?.json ?? '[]';
}
