import type { fixedLineRoutes } from '@telecom/contract/features/fixed-lines/routes';

import type { HandlersFor } from '../../http/handler.ts';

export const fixedLineHandlers: HandlersFor<typeof fixedLineRoutes> = {};
