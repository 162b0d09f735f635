import type { abroadRoutes } from '@telecom/contract/features/abroad/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const abroadHandlers: HandlersFor<typeof abroadRoutes> = {};
