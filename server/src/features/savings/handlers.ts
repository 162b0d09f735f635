import type { savingRoutes } from '@telecom/contract/features/savings/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { askAgentAboutSaving, keepAsItIs } from './choices.ts';
import { listSavings } from './read-savings.ts';
import { getSavingsTotal } from './total.ts';

export const savingHandlers: HandlersFor<typeof savingRoutes> = {
  listSavings,
  getSavingsTotal,
  keepAsItIs,
  askAgentAboutSaving,
};
