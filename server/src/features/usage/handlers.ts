import type { usageRoutes } from '@telecom/contract/features/usage/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const usageHandlers: HandlersFor<typeof usageRoutes> = {};
