import type { Work } from '../jobs/work.ts';
import { chatWork } from './chat/jobs.ts';
import { rankPoolLines } from './company/heaviest-lines.ts';
import { syncBilling } from './feed/sync.ts';
import { invoiceWork } from './invoices/jobs.ts';
import { notificationWork } from './notifications/jobs.ts';
import { orderWork } from './orders/jobs.ts';
import { retentionWork } from './retention/jobs.ts';
import { judgeLargeFleets } from './savings/large-fleets.ts';
import { resealSimCodes } from './sims/keys.ts';
import { analyseLargeInvoices } from './spend/large-invoices.ts';
import { topUpWork } from './top-ups/jobs.ts';

const work: Work[] = [
  syncBilling,
  ...orderWork,
  ...topUpWork,
  ...invoiceWork,
  resealSimCodes,
  rankPoolLines,
  judgeLargeFleets,
  analyseLargeInvoices,
  ...notificationWork,
  ...chatWork,
  ...retentionWork,
];

export const sweeps = work.filter((each) => 'every' in each);
export const jobs = work.filter((each) => 'retries' in each);
