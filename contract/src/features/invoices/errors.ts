export const invoiceErrors = {
  invoiceFileMissing: {
    status: 409,
    en: 'This file of the invoice is not available yet.',
    it: 'Questo file della fattura non è ancora disponibile.',
  },
  tooManyInvoiceSends: {
    status: 429,
    en: 'Your company has reached its daily limit of sends. Download the PDF, or try again tomorrow.',
    it: 'La tua azienda ha raggiunto il limite giornaliero di invii. Scarica il PDF o riprova domani.',
  },
};
