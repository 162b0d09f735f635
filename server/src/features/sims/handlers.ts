import type { simRoutes } from '@telecom/contract/features/sims/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getSim, revealSimCodes } from './details.ts';
import { listLinkers, removeLinker } from './linkers.ts';
import { linkSim, listSimLinks, sendLinkCode, unlinkSim } from './links.ts';

export const simHandlers: HandlersFor<typeof simRoutes> = {
  getSim,
  revealSimCodes,
  listSimLinks,
  sendLinkCode,
  linkSim,
  unlinkSim,
  listLinkers,
  removeLinker,
};
