import type { SendStatus } from '@telecom/contract/features/invoices/rules';
import type { InvoiceSend } from '@telecom/contract/features/invoices/schemas';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { requireInvoice } from './require-invoice.ts';

const RECENT_SENDS = 50;
const RECENT_RECIPIENTS = 6;

type Recipients = InvoiceSend['recipients'];

const recipientsOfSend = sql<Recipients>`(
  select json_agg(
    json_build_object('address', address, 'status', status, 'problem', problem, 'sentAt', sent_at)
    order by address
  )
  from invoice_recipients
  where send_id = invoice_sends.id
)`;

/** A company's sends, newest first. */
export function selectSends(db: Db, { companyId }: { companyId: string }) {
  return db
    .selectFrom('invoiceSends')
    .where('companyId', '=', companyId)
    .select(['id', 'requestedAt', recipientsOfSend.as('recipients')])
    .orderBy('id', 'desc');
}

export function describeSend(send: { id: number; requestedAt: Date; recipients: Recipients }) {
  const ifAny = (status: SendStatus) =>
    send.recipients.find((recipient) => recipient.status === status)?.status;
  return { ...send, id: String(send.id), status: ifAny('queued') ?? ifAny('failed') ?? 'sent' };
}

export async function listInvoiceSends(
  { db }: Context,
  { caller, params, query }: Request<'listInvoiceSends'>,
) {
  const invoice = await requireInvoice(db, caller, params.invoiceId);
  const sends = selectSends(db, invoice).where('invoiceId', '=', invoice.id).clearOrderBy();
  const page = await readPage(sends, query, {
    table: 'invoiceSends',
    by: { id: z.int() },
    direction: 'desc',
  });
  return { ...page, items: page.items.map(describeSend) };
}

/** An address that the mail server refused is likely a typo, so it is not offered again. */
export async function listRecentRecipients(
  { db }: Context,
  { caller }: Request<'listRecentRecipients'>,
) {
  const sends = await selectSends(db, caller).limit(RECENT_SENDS).execute();
  const addresses = sends
    .flatMap((send) => send.recipients)
    .filter(({ problem }) => problem !== 'refused')
    .map(({ address }) => address);
  const latest = [...new Set(addresses)].slice(0, RECENT_RECIPIENTS);
  return { items: latest.map((address) => ({ address })), nextCursor: null };
}
