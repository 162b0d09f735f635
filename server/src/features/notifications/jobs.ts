import type { Work } from '../../jobs/work.ts';
import { forwardAlerts } from './forward.ts';
import { alertAllLogins, alertNewLogins, alertOverdueInvoices } from './sweeps.ts';

export const notificationWork: Work[] = [
  alertOverdueInvoices,
  alertNewLogins,
  alertAllLogins,
  forwardAlerts,
];
