import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { aStoreTopUp, creditOf, topUp, topUpsOf } from '../../support/payments.ts';

const world = await worldForFile();
const { given } = world;

const idsIn = ({ items }) => items.map(({ id }) => id);

test("billing's top-ups join the app's, once each, and add no credit of their own", async () => {
  const employee = await given.employee();
  const { body: own } = await topUp(employee);
  const store = await given.feed('topUps', aStoreTopUp(employee.line));
  await given.feed('topUps', store, { ...store, id: own.id }, { ...store, lineId: 'unknown' });

  expect(await topUpsOf(employee)).toMatchObject([
    own,
    { id: store.id, channel: 'store', status: 'succeeded', amountCents: 2000, paymentRef: 'RC-1' },
  ]);
  expect(await creditOf(employee)).toBe(1300);
  expect((await world.internal.read('/internal/rejected-records')).items).toHaveLength(2);
});

test('an idempotency key finds its top-up, for the payer alone', async () => {
  const employee = await given.employee();
  const { body: paid } = await topUp(employee, { key: 'lost' });
  await topUp(employee);
  const path = `/lines/${employee.line.id}/top-ups?attempt=lost`;
  expect(idsIn(await employee.read(path))).toEqual([paid.id]);
  expect(idsIn(await (await given.managerOf(employee.line.companyId)).read(path))).toEqual([]);
});

test('a time is read in its usual spellings, and refused without an offset', async () => {
  const employee = await given.employee();
  const spellings = [
    '2026-12-20T09:15Z',
    '2026-12-20 10:15:00+01',
    '2026-12-20t10:15:00.000 +0100',
    '2026-12-20 10:15:00',
  ];
  await given.feed(
    'topUps',
    ...spellings.map((createdAt) => aStoreTopUp(employee.line, { createdAt })),
  );

  expect(await topUpsOf(employee)).toMatchObject(
    Array(3).fill({ createdAt: '2026-12-20T09:15:00.000Z' }),
  );
  const { items } = await world.internal.read('/internal/rejected-records');
  expect(items[0].reason).toContain('with its offset');
});

test("a manager pages through the company's top-ups, or one line's", async () => {
  const first = await given.line();
  const second = await given.line({ companyId: first.companyId });
  const foreign = await given.line();
  const lines = [first, second, first, foreign];
  await given.feed(
    'topUps',
    ...lines.map((line, index) => aStoreTopUp(line, { id: `P-${index}` })),
  );
  const manager = await given.managerOf(first.companyId);

  const page = await manager.read('/top-ups?limit=2');
  expect(idsIn(page)).toEqual(['P-2', 'P-1']);
  expect(idsIn(await manager.read(`/top-ups?cursor=${page.nextCursor}`))).toEqual(['P-0']);
  expect(idsIn(await manager.read(`/top-ups?lineId=${second.id}`))).toEqual(['P-1']);
  expect(await manager.get(`/top-ups?lineId=${foreign.id}`)).toMatchObject(
    refusal(404, 'notFound'),
  );
});

test("a holder sees no top-up from before their history's first day in Rome", async () => {
  const employee = await given.employee();
  const at = (createdAt) => aStoreTopUp(employee.line, { createdAt });
  const [before, since] = [at('2026-12-31T22:59:59Z'), at('2026-12-31T23:00:00Z')];
  await given.feed('topUps', before, since);
  await world.db
    .updateTable('simLinks')
    .set({ historyFrom: '2027-01-01' })
    .where('userId', '=', employee.user.id)
    .execute();

  expect(await topUpsOf(employee)).toMatchObject([{ id: since.id }]);
  expect(await employee.get(`/top-ups/${before.id}`)).toMatchObject(refusal(404, 'notFound'));
});
