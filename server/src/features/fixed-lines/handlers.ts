import type { fixedLineRoutes } from '@telecom/contract/features/fixed-lines/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getFixedLineRequest, listFixedLineRequests } from './requests.ts';

export const fixedLineHandlers: HandlersFor<typeof fixedLineRoutes> = {
  listFixedLineRequests,
  getFixedLineRequest,
};
