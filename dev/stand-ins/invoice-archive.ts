import type { Surroundings } from './surroundings.ts';

export async function createInvoiceArchive(_surroundings: Surroundings) {
  return { async invoiceFiles() {} };
}
