export interface InvoiceFiles {
  pdf: Uint8Array;
  /** The e-invoice, where billing supplies one. */
  xml?: Uint8Array;
}

export interface InvoiceArchive {
  /**
   * An invoice's files, or null while its PDF does not exist. They must be no older than what the
   * feed has said of it, since the server keeps them until the invoice or one of its rows changes.
   * To replace only the files, publish the invoice with a higher `revision`.
   */
  invoiceFiles(invoiceId: string): Promise<InvoiceFiles | null>;
}
