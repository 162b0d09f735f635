import { formatDate } from '@telecom/contract/dates';
import { formatEuros } from '@telecom/contract/money';
import { sql } from 'kysely';
import type { SendMailOptions } from 'nodemailer';

import type { Context } from '../../context.ts';
import { spendWorkbook } from '../spend/workbook.ts';
import { fileName, requireFiles } from './files.ts';

const wording = {
  it: {
    invoice: 'Fattura',
    creditNote: 'Nota di credito',
    opening: (sender: string) => `In allegato trovi il documento che ti ha inviato ${sender}.`,
    company: 'Azienda',
    issued: 'Data',
    total: 'Totale',
    due: 'Scadenza',
  },
  en: {
    invoice: 'Invoice',
    creditNote: 'Credit note',
    opening: (sender: string) => `Attached is the document that ${sender} has sent you.`,
    company: 'Company',
    issued: 'Date',
    total: 'Total',
    due: 'Due date',
  },
};

const allAddresses = sql<string[]>`array(
  select address from invoice_recipients where send_id = invoice_sends.id order by address
)`;

/** The mail of a send, with the invoice as it stands now. */
export async function composeMail(context: Context, sendId: number): Promise<SendMailOptions> {
  const { to, replyTo, language, companyName, idempotencyKey, withExport, ...invoice } =
    await context.db
      .selectFrom('invoiceSends')
      .innerJoin('invoices', 'invoices.id', 'invoiceSends.invoiceId')
      .innerJoin('companies', 'companies.id', 'invoices.companyId')
      .where('invoiceSends.id', '=', sendId)
      // Billing may have moved the invoice to another company while the send waited.
      .whereRef('invoices.companyId', '=', 'invoiceSends.companyId')
      .selectAll('invoices')
      .select([
        'replyTo',
        'language',
        'idempotencyKey',
        'name as companyName',
        allAddresses.as('to'),
      ])
      .select('withExport')
      .executeTakeFirstOrThrow();
  const files = await requireFiles(context, invoice);
  const attachments = (['pdf', 'xml'] as const).flatMap((format) => {
    const content = files[format];
    return content ? [{ filename: fileName(invoice, format), content }] : [];
  });
  if (withExport) {
    const exported = { companyId: invoice.companyId, invoiceId: invoice.id };
    attachments.push(await spendWorkbook(context.db, exported, language));
  }

  const words = wording[language];
  const kind = invoice.amountCents < 0 ? words.creditNote : words.invoice;
  const facts = [
    `${kind}: ${invoice.number}`,
    `${words.company}: ${companyName}`,
    `${words.issued}: ${formatDate(language, invoice.issuedAt, 'date')}`,
    `${words.total}: ${formatEuros(invoice.amountCents)}`,
  ];
  if (invoice.amountCents > 0)
    facts.push(`${words.due}: ${formatDate(language, invoice.dueAt, 'date')}`);

  const [senderDomain = '@localhost'] = /@[\w.-]+/.exec(context.settings.mailFrom) ?? [];
  return {
    to,
    replyTo: replyTo ?? undefined,
    // The same on every try, so that a mailbox can drop a copy that a crash made us send again.
    messageId: `<${idempotencyKey}${senderDomain}>`,
    subject: `${kind} ${invoice.number} · ${companyName}`,
    text: `${words.opening(replyTo ?? companyName)}\n\n${facts.join('\n')}\n`,
    attachments,
  };
}
