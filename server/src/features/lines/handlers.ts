import type { lineRoutes } from '@telecom/contract/features/lines/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getLine } from './get-line.ts';
import { listLines } from './list-lines.ts';

export const lineHandlers: HandlersFor<typeof lineRoutes> = {
  listLines,
  getLine: { inOneTrip: getLine },
};
