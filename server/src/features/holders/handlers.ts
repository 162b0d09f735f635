import type { holderRoutes } from '@telecom/contract/features/holders/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const holderHandlers: HandlersFor<typeof holderRoutes> = {};
