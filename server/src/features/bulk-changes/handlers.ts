import type { bulkChangeRoutes } from '@telecom/contract/features/bulk-changes/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const bulkChangeHandlers: HandlersFor<typeof bulkChangeRoutes> = {};
