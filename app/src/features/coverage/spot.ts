import type { Position } from '@telecom/contract/features/coverage/rules';
import type { Place } from '@telecom/contract/features/coverage/schemas';

/** The point that the card is about. It stays in memory: never in the URL, never on disk. */
export type Spot = (Place & { from: 'search' }) | (Position & { from: 'map' | 'location' });

export function formatPlace({ name, province }: Place): string {
  return `${name} (${province})`;
}
