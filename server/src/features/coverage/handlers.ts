import type { coverageRoutes } from '@telecom/contract/features/coverage/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { askGeography } from './ask-geography.ts';
import { getCoverage, getCoverageGrid } from './look-up.ts';
import { getBaseTile, getCoverageTile, getMapLibrary, getMapWorker } from './map-files.ts';

export const coverageHandlers: HandlersFor<typeof coverageRoutes> = {
  getCoverage,
  searchPlaces: (_context, { query }) => askGeography('searchPlaces', query.q),
  getNearestPlace: async (_context, { query }) => ({
    place: await askGeography('nearestPlace', query),
  }),
  getCoverageGrid,
  getCoverageTile,
  getBaseTile,
  getMapLibrary,
  getMapWorker,
};
