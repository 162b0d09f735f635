export { baseTile } from './base-map.ts';
export { nearestPlace } from './nearest-place.ts';
export { searchPlaces } from './search-places.ts';
