import type { Position } from '@telecom/contract/features/coverage/rules';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Expo sets no limit, and indoors a position may never come. */
const TIMEOUT_MS = 20_000;

export type LocationFailure = 'denied' | 'unavailable';

/** Asks for permission if it has to, and reads the position once. */
export async function locate(): Promise<Position | LocationFailure> {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? await readPosition() : 'denied';
  } catch {
    return 'unavailable';
  }
}

function readPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIMEOUT_MS);
    void getCurrentPositionAsync()
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}
