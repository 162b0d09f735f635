import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { date } from '../feed/fields.ts';
import { visibleInvoices } from './require-invoice.ts';
import { isOverdueOn, isOwed, statusOn } from './status.ts';

const sortKey = z.tuple([date, billingId]);

export async function listInvoices(
  { db, clock }: Context,
  { caller, query }: Request<'listInvoices'>,
) {
  const today = todayInRome(clock);
  let invoices = visibleInvoices(db, caller)
    .select(['id', 'number', 'issuedAt', 'dueAt', 'amountCents', statusOn(today).as('status')])
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);

  if (query.status) {
    const filters = { unpaid: isOwed, overdue: isOverdueOn(today), paid: sql<boolean>`is_paid` };
    invoices = invoices.where(filters[query.status]);
  }
  if (query.cursor) {
    const [issuedAt, id] = readCursor(query.cursor, sortKey);
    invoices = invoices.where(sql<boolean>`(issued_at, id) < (${issuedAt}, ${id})`);
  }
  return toPage(await invoices.execute(), query.limit, ({ issuedAt, id }) => [issuedAt, id]);
}
