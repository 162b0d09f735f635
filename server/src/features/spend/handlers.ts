import type { spendRoutes } from '@telecom/contract/features/spend/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getDifference, listCauseLines } from './difference.ts';
import { exportInvoice, exportMonth, openSpendExport } from './export.ts';
import { getSpend } from './over-time.ts';

export const spendHandlers: HandlersFor<typeof spendRoutes> = {
  getDifference,
  listCauseLines,
  getSpend,
  exportInvoice,
  exportMonth,
  openSpendExport,
};
