import type { custodyRoutes } from '@telecom/contract/features/custody/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const custodyHandlers: HandlersFor<typeof custodyRoutes> = {};
