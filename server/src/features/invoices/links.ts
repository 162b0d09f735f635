// A browser opens a file without the app's token, so the link itself is the permission.
import { MINUTE_MS } from '@telecom/contract/calendar';
import { invoiceRoutes } from '@telecom/contract/features/invoices/routes';
import { API_BASE } from '@telecom/contract/route';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { isSameSecret, sign } from '../../secrets.ts';
import { availableFiles, fileName, requireFiles } from './files.ts';
import { requireInvoice } from './require-invoice.ts';

/** The API's own policy would leave some browsers' PDF viewers blank. */
const PDF_POLICY =
  "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export async function createInvoiceLink(
  context: Context,
  { caller, params, body: { format, disposition } }: Request<'createInvoiceLink'>,
) {
  const invoice = await requireInvoice(context.db, caller, params.invoiceId);
  const { hasPdf, hasXml } = await availableFiles(context, invoice);
  if (!(format === 'pdf' ? hasPdf : hasXml)) throw new Refusal('invoiceFileMissing');

  const expires = fromNow(context.clock, MINUTE_MS).getTime();
  const query = new URLSearchParams({
    invoice: invoice.id,
    disposition,
    expires: String(expires),
    signature: signatureOf(context, invoice.id, expires),
  });
  const { path } = invoiceRoutes[format === 'pdf' ? 'openInvoicePdf' : 'openInvoiceXml'];
  return { url: `${API_BASE}${path}?${query}` };
}

export async function openInvoicePdf(context: Context, { query }: Request<'openInvoicePdf'>) {
  const invoice = await linkedInvoice(context, query);
  const { pdf } = await requireFiles(context, invoice);
  return {
    content: pdf,
    headers: {
      'content-disposition': `${query.disposition}; filename="${fileName(invoice, 'pdf')}"`,
      'content-security-policy': PDF_POLICY,
    },
  };
}

export async function openInvoiceXml(context: Context, { query }: Request<'openInvoiceXml'>) {
  const invoice = await linkedInvoice(context, query);
  const { xml } = await requireFiles(context, invoice);
  if (!xml) throw new Refusal('invoiceFileMissing');
  return {
    content: xml,
    headers: { 'content-disposition': `attachment; filename="${fileName(invoice, 'xml')}"` },
  };
}

function linkedInvoice(
  context: Context,
  { invoice: id, expires, signature }: Request<'openInvoiceXml'>['query'],
) {
  if (!isSameSecret(signature, signatureOf(context, id, expires))) throw new Refusal('notFound');
  if (context.clock.now().getTime() >= expires) throw new Refusal('invoiceLinkExpired');
  return context.db
    .selectFrom('invoices')
    .where('id', '=', id)
    .selectAll()
    .executeTakeFirstOrThrow();
}

function signatureOf({ settings }: Context, invoiceId: string, expires: number): string {
  return sign(settings.sessionSecret, 'invoice link', invoiceId, String(expires));
}
