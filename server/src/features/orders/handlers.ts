import type { orderRoutes } from '@telecom/contract/features/orders/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const orderHandlers: HandlersFor<typeof orderRoutes> = {};
