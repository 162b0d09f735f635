import { DAY_MS } from '@telecom/contract/calendar';
import { sql, type Updateable } from 'kysely';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Job } from '../../jobs/job.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { deliverMail } from '../../mail.ts';
import { announceToManagers } from '../notifications/changes.ts';
import { composeMail } from './compose-mail.ts';

export const deliverInvoice: Job<{ sendId: number }> = {
  name: 'deliver-invoice',
  // Enough to outlast the day after which `failStaleSends` gives up.
  retries: 400,

  async run(context, { sendId }) {
    const recipients = await context.db
      .selectFrom('invoiceRecipients')
      .where('sendId', '=', sendId)
      .where('status', '=', 'queued')
      .select('address')
      .orderBy('address')
      .execute();
    const waiting = recipients.map(({ address }) => address);
    if (waiting.length === 0) return;

    const mail = await composeMail(context, sendId).catch(async (error: unknown) => {
      await record(context, sendId, waiting, { problem: 'fileUnavailable' });
      throw error;
    });

    const {
      accepted = [],
      refused = [],
      deferred = [],
    } = await deliverMail(context, mail, waiting);
    const sentAt = context.clock.now();
    await record(context, sendId, accepted, { status: 'sent', problem: null, sentAt });
    await record(context, sendId, refused, { status: 'failed', problem: 'refused' });
    await record(context, sendId, deferred, { problem: 'mailUnavailable' });
    if (deferred.length > 0) throw new Error('The mail server has not taken the invoice yet.');
  },
};

export const failStaleSends: Sweep = {
  name: 'fail-stale-invoice-sends',
  every: 'minute',
  async run({ db, clock }) {
    const failed = await db
      .updateTable('invoiceRecipients')
      .from('invoiceSends')
      .set({ status: 'failed' })
      .whereRef('sendId', '=', 'invoiceSends.id')
      .where('status', '=', 'queued')
      .where('requestedAt', '<', fromNow(clock, -DAY_MS))
      .returning('sendId')
      .execute();
    await announceSends(
      db,
      failed.map(({ sendId }) => sendId),
    );
  },
};

async function record(
  { db }: Context,
  sendId: number,
  addresses: string[],
  outcome: Updateable<Tables['invoiceRecipients']>,
) {
  if (addresses.length === 0) return;
  await db
    .updateTable('invoiceRecipients')
    .set(outcome)
    .where('sendId', '=', sendId)
    .where('address', 'in', addresses)
    // A slow try may end after the one that took over from it.
    .where('status', '<>', 'sent')
    .execute();
  await announceSends(db, [sendId]);
}

function announceSends(db: Db, sendIds: number[]) {
  const companyIds = sql`select company_id from invoice_sends where id = any(${sendIds})`;
  return announceToManagers(db, 'invoices', companyIds);
}
