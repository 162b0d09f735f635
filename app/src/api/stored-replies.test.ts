import { dehydrate, QueryClient } from '@tanstack/react-query';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitInStore, isStored, MAX_STORED_CHARACTERS } from './stored-replies';

test('searches, positions and unknown keys are not stored', () => {
  expect(isStored(['listLines', { query: { q: '', status: 'active' } }, 'paged'])).toBe(true);
  expect(isStored(['listLines', { query: { q: 'rossi' } }, 'paged'])).toBe(false);
  expect(isStored(['getCoverage', { query: { lat: 45, lng: 9 } }])).toBe(false);
  expect(isStored(['revealSimCodes'])).toBe(false);
});

test('a list is stored as its first page', async () => {
  const client = new QueryClient();
  await client.fetchInfiniteQuery({
    queryKey: ['listLines'],
    queryFn: ({ pageParam }) => ({ items: [pageParam], nextCursor: pageParam + 1 }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    pages: 3,
  });
  const [stored] = fitInStore(dehydrate(client).queries);
  expect(stored?.state.data).toEqual({ pages: [{ items: [0], nextCursor: 1 }], pageParams: [0] });
});

test('the store keeps within its size, and the newest reply that fits is in it', async () => {
  const sizes = fc.array(
    fc.integer({ min: 0, max: 12 }).map((tenths) => (tenths * MAX_STORED_CHARACTERS) / 10),
  );
  await fc.assert(
    fc.asyncProperty(sizes, async (lengths) => {
      const client = new QueryClient();
      for (const [id, length] of lengths.entries()) {
        client.setQueryData(['getLine', id], 'x'.repeat(length), { updatedAt: id });
      }
      const stored = fitInStore(dehydrate(client).queries);
      expect(JSON.stringify(stored).length).toBeLessThanOrEqual(MAX_STORED_CHARACTERS);
      expect(stored[0]?.queryKey[1] ?? -1).toBe(
        lengths.findLastIndex((length) => length < MAX_STORED_CHARACTERS),
      );
    }),
  );
});
