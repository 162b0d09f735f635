import type { feedRoutes } from '@telecom/contract/features/feed/routes';
import { z } from 'zod';

import type { HandlersFor } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';

export const feedHandlers: HandlersFor<typeof feedRoutes> = {
  async listRejectedRecords({ db }, { query: { cursor, limit } }) {
    let records = db
      .selectFrom('rejectedRecords')
      .selectAll()
      .orderBy('id', 'desc')
      .limit(limit + 1);
    if (cursor) records = records.where('id', '<', readCursor(cursor, z.int()));
    return toPage(await records.execute(), limit, (record) => record.id);
  },
};
