import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';

/** The one place that says which invoices a manager may see. */
export function visibleInvoices(db: Db, { companyId }: Caller) {
  return db.selectFrom('invoices').where('invoices.companyId', '=', companyId);
}

export async function requireInvoice(db: Db, caller: Caller, invoiceId: string) {
  return found(
    await visibleInvoices(db, caller).where('id', '=', invoiceId).selectAll().executeTakeFirst(),
  );
}
