import type { helpRoutes } from '@telecom/contract/features/help/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const helpHandlers: HandlersFor<typeof helpRoutes> = {};
