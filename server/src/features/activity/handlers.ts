import type { activityRoutes } from '@telecom/contract/features/activity/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const activityHandlers: HandlersFor<typeof activityRoutes> = {};
