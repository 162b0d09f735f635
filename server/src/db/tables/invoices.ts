import type {
  InvoiceCategory,
  SendProblem,
  SendStatus,
} from '@telecom/contract/features/invoices/rules';
import type { Language } from '@telecom/contract/language';
import type { Generated } from 'kysely';

export interface InvoiceTables {
  invoices: {
    id: string;
    companyId: string;
    number: string;
    issuedAt: string;
    dueAt: string;
    /** VAT included. Negative on a credit note. */
    amountCents: number;
    vatCents: number | null;
    isPaid: boolean;
    /** How many rows billing says that it has. */
    rowCount: number | null;
    revision: number;
    edition: Generated<number>;
  };
  invoiceRows: {
    invoiceId: string;
    position: number;
    lineId: string | null;
    category: InvoiceCategory;
    description: string;
    netCents: number;
  };
  invoiceTotals: {
    invoiceId: string;
    category: InvoiceCategory;
    netCents: number;
    rowCount: number;
  };
  invoiceFiles: {
    invoiceId: string;
    edition: number;
    pdf: Buffer;
    xml: Buffer | null;
    fetchedAt: Date;
  };
  invoiceSends: {
    id: Generated<number>;
    invoiceId: string;
    companyId: string;
    idempotencyKey: string;
    replyTo: string | null;
    language: Language;
    withExport: Generated<boolean>;
    requestedAt: Date;
  };
  invoiceRecipients: {
    sendId: number;
    address: string;
    status: Generated<SendStatus>;
    problem: SendProblem | null;
    sentAt: Date | null;
  };
}
