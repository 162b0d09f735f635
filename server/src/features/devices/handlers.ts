import type { deviceRoutes } from '@telecom/contract/features/devices/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const deviceHandlers: HandlersFor<typeof deviceRoutes> = {};
