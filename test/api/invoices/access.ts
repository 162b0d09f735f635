import { givenInvoice } from '../../support/invoices.ts';

export const publicEndpoints = ['openInvoicePdf', 'openInvoiceXml'];

export async function createOwnedIds(world, { manager }) {
  const { id } = await givenInvoice(world, manager.user.companyId);
  return { invoiceId: id };
}
