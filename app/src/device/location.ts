import type { Position } from '@telecom/contract/features/coverage/rules';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export type LocationFailure = 'denied' | 'unavailable';

/** Asks for permission if it has to, and reads the position once. */
export async function locate(): Promise<Position | LocationFailure> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
