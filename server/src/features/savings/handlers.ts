import type { savingRoutes } from '@telecom/contract/features/savings/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const savingHandlers: HandlersFor<typeof savingRoutes> = {};
