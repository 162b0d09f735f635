export interface InvoiceArchive {
  invoiceFiles(): Promise<void>;
}
