import type { topUpRoutes } from '@telecom/contract/features/top-ups/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const topUpHandlers: HandlersFor<typeof topUpRoutes> = {};
