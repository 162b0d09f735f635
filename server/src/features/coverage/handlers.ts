import type { coverageRoutes } from '@telecom/contract/features/coverage/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const coverageHandlers: HandlersFor<typeof coverageRoutes> = {};
