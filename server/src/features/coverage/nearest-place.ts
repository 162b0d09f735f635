import type { Position } from '@telecom/contract/features/coverage/rules';

import { readPlaces, type KnownPlace } from './geography.ts';

/** About 15 km. */
const NEAR_DEGREES = 0.135;

const places = readPlaces();

export function nearestPlace({ lat, lng }: Position): KnownPlace | null {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  let nearest: KnownPlace | null = null;
  let least = NEAR_DEGREES ** 2;
  for (const place of places) {
    const distance = (place.lat - lat) ** 2 + ((place.lng - lng) * narrowing) ** 2;
    if (distance < least) [nearest, least] = [place, distance];
  }
  return nearest;
}
