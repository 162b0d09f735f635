import { invoiceCategories } from '../invoices/rules.ts';

/** The causes that have lines behind them. */
export const lineCauses = ['newLines', 'ceasedLines', ...invoiceCategories] as const;
export type LineCause = (typeof lineCauses)[number];

export const causes = [...lineCauses, 'tax', 'notItemised'] as const;

export const groupings = ['category', 'costCentre'] as const;
export type Grouping = (typeof groupings)[number];
