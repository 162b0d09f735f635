import type { companyRoutes } from '@telecom/contract/features/company/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const companyHandlers: HandlersFor<typeof companyRoutes> = {};
