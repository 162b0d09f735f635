import type { spendRoutes } from '@telecom/contract/features/spend/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getDifference, listCauseLines } from './difference.ts';

export const spendHandlers: HandlersFor<typeof spendRoutes> = { getDifference, listCauseLines };
