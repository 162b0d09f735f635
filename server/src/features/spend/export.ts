import type { Context } from '../../context.ts';
import type { Caller, Client, Request } from '../../http/handler.ts';
import { requireSignedLink, signLink } from '../../http/signed-link.ts';
import { asDownload } from '../../spreadsheets/write-workbook.ts';
import { requireInvoice } from '../invoices/require-invoice.ts';
import { requireExported, spendWorkbook, type Exported } from './workbook.ts';

export async function exportInvoice(context: Context, request: Request<'exportInvoice'>) {
  const invoice = await requireInvoice(context.db, request.caller, request.params.invoiceId);
  return linkTo(context, request, { companyId: invoice.companyId, invoiceId: invoice.id });
}

export async function exportMonth(context: Context, request: Request<'exportMonth'>) {
  const exported = { companyId: request.caller.companyId, month: request.body.month };
  await requireExported(context.db, exported);
  return linkTo(context, request, exported);
}

export async function openSpendExport(context: Context, { query }: Request<'openSpendExport'>) {
  requireSignedLink(context, 'openSpendExport', query);
  return asDownload(await spendWorkbook(context.db, query, query.language));
}

async function linkTo(
  context: Context,
  { caller, client }: { caller: Caller; client: Client },
  exported: Exported,
) {
  await context.limiter.take('spreadsheetsPerUser', caller.userId);
  return signLink(context, 'openSpendExport', { ...exported, language: client.language });
}
