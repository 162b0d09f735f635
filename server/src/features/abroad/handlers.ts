import type { abroadRoutes } from '@telecom/contract/features/abroad/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { roamingCountries } from './countries.ts';

export const abroadHandlers: HandlersFor<typeof abroadRoutes> = {
  getRoaming: async ({ db }) => ({ countries: await roamingCountries(db) }),
};
