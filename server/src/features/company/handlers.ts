import type { companyRoutes } from '@telecom/contract/features/company/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getCompany } from './get-company.ts';
import { getPromotion, listPromotions } from './promotions.ts';

export const companyHandlers: HandlersFor<typeof companyRoutes> = {
  getCompany,
  listPromotions,
  getPromotion,
};
