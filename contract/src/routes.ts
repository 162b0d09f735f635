// The app imports this module at run time, so nothing that it reaches may import Zod.
import { accountRoutes } from './features/accounts/routes.ts';
import { feedRoutes } from './features/feed/routes.ts';
import { lineRoutes } from './features/lines/routes.ts';
import { systemRoutes } from './features/system/routes.ts';

export const routes = {
  ...accountRoutes,
  ...feedRoutes,
  ...lineRoutes,
  ...systemRoutes,
};

export type EndpointName = keyof typeof routes;

export const endpointNames = Object.keys(routes) as EndpointName[];
