import type { custodyRoutes } from '@telecom/contract/features/custody/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { blockSim } from './block-sim.ts';
import { orderRemedy, withdrawBlock } from './end-block.ts';
import { endLineAccess, getLineAccess, giveLine } from './hand-over.ts';
import { getSimBlock } from './read-block.ts';

export const custodyHandlers: HandlersFor<typeof custodyRoutes> = {
  getLineAccess,
  endLineAccess,
  giveLine,
  getSimBlock,
  blockSim,
  withdrawBlock,
  unblockSim: (context, request) => orderRemedy(context, request, 'unblockSim'),
  replaceSim: (context, request) => orderRemedy(context, request, 'replaceSim'),
};
