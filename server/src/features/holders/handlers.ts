import type { holderRoutes } from '@telecom/contract/features/holders/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { editHolder } from './edit-holder.ts';
import { createLinesExportLink, openLinesExport } from './export-lines.ts';
import { importHolders } from './import-holders.ts';
import { listCostCentres } from './list-cost-centres.ts';

export const holderHandlers: HandlersFor<typeof holderRoutes> = {
  editHolder,
  listCostCentres,
  importHolders,
  createLinesExportLink,
  openLinesExport,
};
