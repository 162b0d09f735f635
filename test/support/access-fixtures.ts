/**
 * A feature's `test/api/NAME/access.ts` may export:
 * - `publicEndpoints`, the names of its endpoints that anyone may call;
 * - `createOwnedIds(world, { employee, manager })`, which gives, for each of its path parameters,
 *   the id of something that belongs to these two.
 */
const fixtures = Object.values(import.meta.glob('../api/*/access.ts', { eager: true }));

export const publicEndpoints = fixtures.flatMap((fixture) => fixture.publicEndpoints ?? []);

export async function createOwnedIds(world, owners) {
  const ids = { lineId: owners.employee.line.id };
  for (const fixture of fixtures) Object.assign(ids, await fixture.createOwnedIds?.(world, owners));
  return ids;
}
