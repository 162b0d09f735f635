import type { coverageRoutes } from '@telecom/contract/features/coverage/routes';

import type { HandlersFor } from '../../http/handler.ts';
import { getCoverage, getCoverageGrid } from './look-up.ts';
import { getBaseTile, getCoverageTile, getMapWorker } from './map-files.ts';
import { nearestPlace } from './nearest-place.ts';
import { searchPlaces } from './search-places.ts';

export const coverageHandlers: HandlersFor<typeof coverageRoutes> = {
  getCoverage,
  searchPlaces: async (_context, { query }) => searchPlaces(query.q),
  getNearestPlace: async (_context, { query }) => ({ place: nearestPlace(query) }),
  getCoverageGrid,
  getCoverageTile,
  getBaseTile,
  getMapWorker,
};
