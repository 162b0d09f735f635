export const invoiceKinds = {};
