import { hash, randomUUID } from 'node:crypto';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { enqueue } from '../../jobs/job.ts';
import { deliverInvoice } from './deliver.ts';
import { availableFiles } from './files.ts';
import { describeSend, selectSends } from './list-sends.ts';
import { requireInvoice } from './require-invoice.ts';

export async function sendInvoice(
  context: Context,
  { caller, client, params, headers, body }: Request<'sendInvoice'>,
) {
  const { db, clock } = context;
  const invoice = await requireInvoice(db, caller, params.invoiceId);
  const { id: invoiceId, companyId } = invoice;
  const addresses = [...new Set(body.recipients)].sort();

  // The same key with other recipients is another send: someone corrected an address.
  const attempt = headers['idempotency-key'] || randomUUID();
  const idempotencyKey = hash(
    'sha256',
    JSON.stringify([attempt, invoiceId, addresses, body.withExport]),
  );
  const thisSend = selectSends(db, invoice).where('idempotencyKey', '=', idempotencyKey);
  const earlier = await thisSend.executeTakeFirst();
  if (earlier) return describeSend(earlier);

  const { hasPdf } = await availableFiles(context, invoice);
  if (!hasPdf) throw new Refusal('invoiceFileMissing');
  await countTowardDailyCap(context, companyId);

  await db.transaction().execute(async (tx) => {
    const send = await tx
      .insertInto('invoiceSends')
      .values({
        invoiceId,
        companyId,
        idempotencyKey,
        replyTo: tx.selectFrom('users').where('id', '=', caller.userId).select('email'),
        language: client.language,
        withExport: body.withExport,
        requestedAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id as sendId')
      .executeTakeFirst();
    if (!send) return;

    const recipients = addresses.map((address) => ({ ...send, address }));
    await tx.insertInto('invoiceRecipients').values(recipients).execute();
    await enqueue(context, tx, deliverInvoice, send);
  });
  return describeSend(await thisSend.executeTakeFirstOrThrow());
}

function countTowardDailyCap({ limiter }: Context, companyId: string) {
  return limiter.take('invoiceSendsPerCompany', companyId).catch((error: unknown) => {
    throw error instanceof Refusal ? new Refusal('tooManyInvoiceSends', error.options) : error;
  });
}
