export const invoiceStatuses = ['unpaid', 'overdue', 'paid'] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];

export const invoiceCategories = [
  'offer',
  'option',
  'roaming',
  'extraUsage',
  'instalment',
  'oneOff',
] as const;
export type InvoiceCategory = (typeof invoiceCategories)[number];

export const sendStatuses = ['queued', 'sent', 'failed'] as const;
export type SendStatus = (typeof sendStatuses)[number];

/** Why a mail is still queued, or has failed. */
export const sendProblems = ['mailUnavailable', 'fileUnavailable', 'refused'] as const;
export type SendProblem = (typeof sendProblems)[number];

export const MAX_RECIPIENTS = 5;
