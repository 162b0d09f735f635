import type { feedRoutes } from '@telecom/contract/features/feed/routes';
import { z } from 'zod';

import type { HandlersFor } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';

export const feedHandlers: HandlersFor<typeof feedRoutes> = {
  async listRejectedRecords({ db }, { query }) {
    const records = db.selectFrom('rejectedRecords').selectAll();
    return readPage(records, query, {
      table: 'rejectedRecords',
      by: { id: z.int() },
      direction: 'desc',
    });
  },
};
