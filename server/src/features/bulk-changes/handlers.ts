import type { bulkChangeRoutes } from '@telecom/contract/features/bulk-changes/routes';

import { todayInRome } from '../../clock.ts';
import type { HandlersFor } from '../../http/handler.ts';
import { createBulkChange } from './create.ts';
import { previewBulkChange } from './preview.ts';
import { listBulkChangeLines, readBulkChange } from './progress.ts';

export const bulkChangeHandlers: HandlersFor<typeof bulkChangeRoutes> = {
  listOptions: async ({ db, clock }) => ({
    items: await db.selectFrom('options').selectAll().orderBy('name').orderBy('id').execute(),
    today: todayInRome(clock),
  }),
  previewBulkChange,
  createBulkChange,
  getBulkChange: ({ db }, { caller, params }) => readBulkChange(db, caller, params.bulkChangeId),
  listBulkChangeLines,
};
