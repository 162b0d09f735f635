import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { date } from '../feed/fields.ts';
import { visibleInvoices } from './require-invoice.ts';
import { isOverdueOn, isOwed, statusOn } from './status.ts';

export async function listInvoices(
  { db, clock }: Context,
  { caller, query }: Request<'listInvoices'>,
) {
  const today = todayInRome(clock);
  let invoices = visibleInvoices(db, caller).select([
    'id',
    'number',
    'issuedAt',
    'dueAt',
    'amountCents',
    statusOn(today).as('status'),
  ]);

  if (query.status) {
    const filters = { unpaid: isOwed, overdue: isOverdueOn(today), paid: sql<boolean>`is_paid` };
    invoices = invoices.where(filters[query.status]);
  }
  return readPage(invoices, query, {
    table: 'invoices',
    by: { issuedAt: date, id: billingId },
    direction: 'desc',
  });
}
