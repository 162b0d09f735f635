import type { offerRoutes } from '@telecom/contract/features/offers/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { changeOffer, changeOption } from './change-plan.ts';
import { compareOffers } from './compare-offers.ts';
import { getPlan } from './get-plan.ts';

export const offerHandlers: HandlersFor<typeof offerRoutes> = {
  getPlan,
  compareOffers,
  changeOffer,
  changeOption,
};
