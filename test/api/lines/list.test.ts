import { lineKinds, lineSorts, lineStatuses } from '@telecom/contract/features/lines/rules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { readAllPages } from '../../support/pages.ts';
import { aLine, anOffer } from '../../support/records.ts';

const { given } = await worldForFile();

const employee = await given.employee({ number: '3471112233' });
const { companyId } = employee.line;
await given.line({ companyId, number: '3474445566' });
await given.line({ companyId, number: '02 1234 5678', kind: 'fixed', simType: null });
await given.line({ number: '3471112299' });
const manager = await given.managerOf(companyId);

const numbers = (page) => page.items.map(({ number }) => number);

test("an employee lists their own SIM, and a manager the company's lines", async () => {
  expect(numbers(await employee.read('/lines'))).toEqual(['+393471112233']);
  expect(numbers(await manager.read('/lines'))).toEqual([
    '+390212345678',
    '+393471112233',
    '+393474445566',
  ]);
});

test.each([
  '347 111 2233',
  '+39 347 111',
  '0039 3471112233',
  '393471112233',
  '39 347 111',
  '(347) 111-22.33',
  '1112',
  '22',
])('finds a number by "%s"', async (q) => {
  expect(numbers(await manager.read(`/lines?q=${encodeURIComponent(q)}`))).toEqual([
    '+393471112233',
  ]);
});

test.each(['%', '_', '\\', "' or 1=1", '393', '+39 111', '+44 347', '347 rossi'])(
  '"%s" is text, and matches nothing',
  async (q) => {
    expect(numbers(await manager.read(`/lines?q=${encodeURIComponent(q)}`))).toEqual([]);
  },
);

test('pages follow one another, and a damaged cursor is refused', async () => {
  const first = await manager.read('/lines?limit=2');
  const second = await manager.read(`/lines?limit=2&cursor=${first.nextCursor}`);
  expect([...numbers(first), ...numbers(second)]).toEqual(numbers(await manager.read('/lines')));
  expect(second.nextCursor).toBeNull();
  expect(await manager.get('/lines?cursor=xyz')).toMatchObject(refusal(400, 'invalidInput'));
});

test("an employee's search and filters stay within their own SIMs", async () => {
  expect(numbers(await employee.read('/lines?q=347&sort=offer'))).toEqual(['+393471112233']);
  expect(numbers(await employee.read('/lines?kind=fixed'))).toEqual([]);
});

test('digits that look like the country code are found within a number too', async () => {
  const line = await given.line({ number: '3350039123' });
  const theirManager = await given.managerOf(line.companyId);
  for (const q of ['0039', '0039123', '39123']) {
    expect(numbers(await theirManager.read(`/lines?q=${q}`))).toEqual(['+393350039123']);
  }
});

test('an unknown filter, and the cursor of another sort, are refused', async () => {
  const { nextCursor } = await manager.read('/lines?limit=1');
  for (const query of ['status=lost', 'sort=pin', `sort=offer&cursor=${nextCursor}`]) {
    expect(await manager.get(`/lines?${query}`)).toMatchObject(refusal(400, 'invalidInput'));
  }
});

test('the list follows a new number, status, company and offer name', async () => {
  const line = await given.line({ number: '3660000001', offer: { name: 'Alfa' } });
  await given.line({ companyId: line.companyId, number: '3660000002', offer: { name: 'Beta' } });
  const theirManager = await given.managerOf(line.companyId);
  const list = async (query) => numbers(await theirManager.read(`/lines?${query}`));

  await given.feed('offers', anOffer({ id: line.offerId, name: 'Zeta' }));
  expect(await list('sort=offer')).toEqual(['+393660000002', '+393660000001']);

  await given.feed('lines', { ...line, number: '3667770001', status: 'suspended' });
  expect(await list('q=777&status=suspended')).toEqual(['+393667770001']);
  expect(await list('q=3660000001')).toEqual([]);

  await given.feed('lines', { ...line, companyId: (await given.company()).id });
  expect(await list('')).toEqual(['+393660000002']);
});

test('any filter, search and sort pages through just its lines, in order', async () => {
  const company = await given.company();
  const offersInOrder = ['alfa', 'Élite', 'Fibra'].map((name) => anOffer({ name }));
  const statusesInOrder = ['active', 'pendingActivation', 'suspended', 'ceased'];
  // Enough lines for a search to have more matches than the server would sort.
  const lines = Array.from({ length: 2100 }, (_, index) =>
    aLine({
      companyId: company.id,
      number: `+39320${1_000_000 + ((index * 7919) % 9000)}`,
      kind: index % 7 === 0 ? 'fixed' : 'mobile',
      status: statusesInOrder[index % 11] ?? 'active',
      offerId: offersInOrder[index % 3].id,
    }),
  );
  await given.feed('offers', ...offersInOrder);
  await given.feed('lines', ...lines);
  const theirManager = await given.managerOf(company.id);

  const ranks = {
    number: () => 0,
    holder: () => 0,
    offer: (line) => offersInOrder.findIndex(({ id }) => id === line.offerId),
    status: (line) => statusesInOrder.indexOf(line.status),
  };
  async function expectListed(query) {
    const { q = '', kind, status, sort, order } = query;
    const ascending = lines
      .filter(
        (line) => line.kind === (kind ?? line.kind) && line.status === (status ?? line.status),
      )
      .filter((line) => line.number.slice(3).includes(q))
      .sort((a, b) => ranks[sort](a) - ranks[sort](b) || a.number.localeCompare(b.number))
      .map(({ id }) => id);
    const listed = await readAllPages(theirManager, '/lines', { ...query, limit: 190 });
    expect(listed.map(({ id }) => id)).toEqual(order === 'asc' ? ascending : ascending.reverse());
  }

  const queries = fc.record(
    {
      q: fc.constantFrom('320', '1004', '77', '123'),
      kind: fc.constantFrom(...lineKinds),
      status: fc.constantFrom(...lineStatuses),
      sort: fc.constantFrom(...lineSorts),
      order: fc.constantFrom('asc', 'desc'),
    },
    { requiredKeys: ['sort', 'order'] },
  );
  const examples = lineSorts.flatMap((sort) => [
    [{ sort, order: 'asc' }],
    [{ sort, order: 'desc', q: '320' }],
    [{ sort, order: 'desc', q: '1004' }],
  ]);
  await fc.assert(fc.asyncProperty(queries, expectListed), { numRuns: 40, examples });
});
