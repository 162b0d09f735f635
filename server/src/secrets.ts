import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** A keyed hash of the parts. The first part says what it is for, so that no two uses collide. */
export function sign(secret: string, ...parts: [use: string, ...string[]]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}
