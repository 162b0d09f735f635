import type { Position } from '@telecom/contract/features/coverage/rules';

import type { LocationFailure } from './location';

/** In a browser, expo-location would wait for ever, and accept a position of any age. */
export function locate(): Promise<Position | LocationFailure> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { timeout: 20_000, maximumAge: 60_000 },
    ),
  );
}
