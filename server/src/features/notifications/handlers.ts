import type { notificationRoutes } from '@telecom/contract/features/notifications/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const notificationHandlers: HandlersFor<typeof notificationRoutes> = {};
