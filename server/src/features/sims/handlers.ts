import type { simRoutes } from '@telecom/contract/features/sims/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const simHandlers: HandlersFor<typeof simRoutes> = {};
