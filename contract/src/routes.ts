import { abroadRoutes } from './features/abroad/routes.ts';
import { accountRoutes } from './features/accounts/routes.ts';
import { activityRoutes } from './features/activity/routes.ts';
import { bulkChangeRoutes } from './features/bulk-changes/routes.ts';
import { chatRoutes } from './features/chat/routes.ts';
import { companyRoutes } from './features/company/routes.ts';
import { coverageRoutes } from './features/coverage/routes.ts';
import { custodyRoutes } from './features/custody/routes.ts';
import { deviceRoutes } from './features/devices/routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { fixedLineRoutes } from './features/fixed-lines/routes.ts';
// The app imports this module at run time, so nothing that it reaches may import Zod.
import { helpRoutes } from './features/help/routes.ts';
import { holderRoutes } from './features/holders/routes.ts';
import { invoiceRoutes } from './features/invoices/routes.ts';
import { lineRoutes } from './features/lines/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { offerRoutes } from './features/offers/routes.ts';
import { orderRoutes } from './features/orders/routes.ts';
import { savingRoutes } from './features/savings/routes.ts';
import { simRoutes } from './features/sims/routes.ts';
import { spendRoutes } from './features/spend/routes.ts';
import { systemRoutes } from './features/system/routes.ts';
import { topUpRoutes } from './features/top-ups/routes.ts';
import { usageRoutes } from './features/usage/routes.ts';

export const routes = {
  ...accountRoutes,
  ...feedRoutes,
  ...lineRoutes,
  ...usageRoutes,
  ...orderRoutes,
  ...offerRoutes,
  ...topUpRoutes,
  ...simRoutes,
  ...companyRoutes,
  ...invoiceRoutes,
  ...fixedLineRoutes,
  ...deviceRoutes,
  ...coverageRoutes,
  ...abroadRoutes,
  ...helpRoutes,
  ...notificationRoutes,
  ...chatRoutes,
  ...holderRoutes,
  ...bulkChangeRoutes,
  ...custodyRoutes,
  ...activityRoutes,
  ...spendRoutes,
  ...savingRoutes,
  ...systemRoutes,
};

export type EndpointName = keyof typeof routes;

export const endpointNames = Object.keys(routes) as EndpointName[];
