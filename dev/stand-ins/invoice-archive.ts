import type { InvoiceArchive } from '@telecom/server/operator/invoice-archive';

import { readDocument } from './invoices/document.ts';
import { writeXml } from './invoices/xml.ts';
import type { Surroundings } from './surroundings.ts';

/** Makes an invoice's files when asked, once all of its rows have arrived. */
export function createInvoiceArchive({ mirror }: Surroundings): InvoiceArchive {
  return {
    async invoiceFiles(invoiceId) {
      const document = await readDocument(mirror, invoiceId);
      if (!document) return null;
      // pdfkit is slow to load, and most runs never need it.
      const { drawPdf } = await import('./invoices/pdf.ts');
      return { pdf: await drawPdf(document), xml: writeXml(document) };
    },
  };
}
