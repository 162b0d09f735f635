import type { Work } from '../../jobs/work.ts';
import { forwardByMail, forwardBySms } from './forward.ts';
import { alertAllLogins, alertNewLogins, alertOverdueInvoices } from './sweeps.ts';

export const notificationWork: Work[] = [
  alertOverdueInvoices,
  alertNewLogins,
  alertAllLogins,
  forwardBySms,
  forwardByMail,
];
