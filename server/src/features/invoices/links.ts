import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { requireSignedLink, signLink } from '../../http/signed-link.ts';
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

  return format === 'pdf'
    ? signLink(context, 'openInvoicePdf', { invoice: invoice.id, disposition })
    : signLink(context, 'openInvoiceXml', { invoice: invoice.id });
}

export async function openInvoicePdf(context: Context, { query }: Request<'openInvoicePdf'>) {
  requireSignedLink(context, 'openInvoicePdf', query);
  const invoice = await linkedInvoice(context, query.invoice);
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
  requireSignedLink(context, 'openInvoiceXml', query);
  const invoice = await linkedInvoice(context, query.invoice);
  const { xml } = await requireFiles(context, invoice);
  if (!xml) throw new Refusal('invoiceFileMissing');
  return {
    content: xml,
    headers: { 'content-disposition': `attachment; filename="${fileName(invoice, 'xml')}"` },
  };
}

function linkedInvoice({ db }: Context, id: string) {
  return db.selectFrom('invoices').where('id', '=', id).selectAll().executeTakeFirstOrThrow();
}
