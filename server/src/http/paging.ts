import type { z } from 'zod';

import { Refusal } from './refusal.ts';

/** Makes a page from up to `limit + 1` rows. `keyOf` gives the values that the rows are sorted by. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items, nextCursor };
}

/** The key of the last row of the page before. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalidInput', { detail: 'cursor: must be the nextCursor of a page' });
  }
}
