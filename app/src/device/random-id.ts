import { getRandomValues } from 'expo-crypto';

/** A UUID. Browsers have `randomUUID` only over HTTPS. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    (bytes[at]! % 16).toString(16),
  );
}
