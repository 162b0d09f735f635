import { customers, type Routes } from '../../route.ts';

export const coverageRoutes = {
  getCoverage: { method: 'GET', path: '/coverage', access: customers },
  searchPlaces: { method: 'GET', path: '/coverage/search', access: customers },
  getNearestPlace: { method: 'GET', path: '/coverage/nearest-place', access: customers },
  getCoverageGrid: { method: 'GET', path: '/coverage/grid', access: customers },
  // The map's files are the same for everyone, so any cache may keep them.
  getCoverageTile: {
    method: 'GET',
    path: '/coverage/tiles/{version}/{tech}/{theme}/{z}/{x}/{y}',
    access: 'public',
  },
  getBaseTile: { method: 'GET', path: '/coverage/base-tiles/{z}/{x}/{y}', access: 'public' },
  getMapLibrary: { method: 'GET', path: '/coverage/map-library', access: 'public' },
  getMapWorker: { method: 'GET', path: '/coverage/map-worker/{version}', access: 'public' },
} as const satisfies Routes;
