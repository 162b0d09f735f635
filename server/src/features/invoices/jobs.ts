import type { Work } from '../../jobs/work.ts';
import { deliverInvoice, failStaleSends } from './deliver.ts';

export const invoiceWork: Work[] = [deliverInvoice, failStaleSends];
