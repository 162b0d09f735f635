import type { orderRoutes } from '@telecom/contract/features/orders/routes';
import { z } from 'zod';

import { startOfDay } from '../../db/start-of-day.ts';
import type { HandlersFor } from '../../http/handler.ts';
import { instant, readPage } from '../../http/paging.ts';
import { requireLine } from '../lines/require-line.ts';
import { ordersOf } from './read-orders.ts';

export const orderHandlers: HandlersFor<typeof orderRoutes> = {
  async listOrders({ db }, { caller, params, query }) {
    const line = await requireLine(db, caller, params.lineId);
    // A pending order is the line's present state, so it shows however old it is.
    const orders = ordersOf(db, line).where((is) =>
      is('createdAt', '>=', startOfDay(line.historyFrom)).or('status', '=', 'pending'),
    );
    return readPage(orders, query, {
      table: 'orders',
      by: { createdAt: instant, id: z.guid() },
      direction: 'desc',
    });
  },
};
