import type { orderRoutes } from '@telecom/contract/features/orders/routes';
import { z } from 'zod';

import type { HandlersFor } from '../../http/handler.ts';
import { pageNewestFirst, startOf } from '../../http/newest-first.ts';
import { requireLine } from '../lines/require-line.ts';
import { ordersOf } from './read-orders.ts';

export const orderHandlers: HandlersFor<typeof orderRoutes> = {
  async listOrders({ db }, { caller, params, query }) {
    const line = await requireLine(db, caller, params.lineId);
    // A pending order is the line's present state, so it shows however old it is.
    const orders = ordersOf(db, line).where((is) =>
      is('createdAt', '>=', startOf(line.historyFrom)).or('status', '=', 'pending'),
    );
    return pageNewestFirst(orders, { table: 'orders', id: z.guid() }, query);
  },
};
