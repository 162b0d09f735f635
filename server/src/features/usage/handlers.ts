import type { usageRoutes } from '@telecom/contract/features/usage/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { listCharges } from './charges.ts';
import { getUsage } from './get-usage.ts';

export const usageHandlers: HandlersFor<typeof usageRoutes> = { getUsage, listCharges };
