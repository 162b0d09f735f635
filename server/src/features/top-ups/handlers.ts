import type { topUpRoutes } from '@telecom/contract/features/top-ups/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { found, Refusal } from '../../http/refusal.ts';
import { createTopUp } from './create-top-up.ts';
import { gatewayUnavailable } from './gateway-unavailable.ts';
import { listTopUps, visibleTopUps } from './read-top-ups.ts';
import { settleTopUp } from './settle.ts';

export const topUpHandlers: HandlersFor<typeof topUpRoutes> = {
  createTopUp,

  listTopUps: ({ db }, { caller, params, query }) =>
    listTopUps(db, caller, { ...query, ...params }),

  listCompanyTopUps: ({ db }, { caller, query }) => listTopUps(db, caller, query),

  async getTopUp({ db }, { caller, params }) {
    const topUp = visibleTopUps(db, caller).where('topUps.id', '=', params.topUpId);
    return found(await topUp.executeTakeFirst());
  },

  async receivePaymentCallback(context, { bytes, client: { headers } }) {
    const notice = await context.operator.payments
      .verifyCallback({ bytes, headers })
      .catch(gatewayUnavailable(context.log));
    if (!notice) throw new Refusal('callbackNotVerified');
    await settleTopUp(context, notice);
  },
};
