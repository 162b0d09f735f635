export const invoiceErrors = {};
