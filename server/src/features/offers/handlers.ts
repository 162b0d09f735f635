import type { offerRoutes } from '@telecom/contract/features/offers/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const offerHandlers: HandlersFor<typeof offerRoutes> = {};
