import type { savingRoutes } from '@telecom/contract/features/savings/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { keepAsItIs } from './keep.ts';
import { listSavings } from './read-savings.ts';
import { getSavingsTotal } from './total.ts';

export const savingHandlers: HandlersFor<typeof savingRoutes> = {
  listSavings,
  getSavingsTotal,
  keepAsItIs,
};
