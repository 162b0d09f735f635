import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';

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

test.each(['347 111 2233', '+39 347 111', '0039 3471112233', '1112'])(
  'finds a number by "%s"',
  async (q) => {
    expect(numbers(await manager.read(`/lines?q=${encodeURIComponent(q)}`))).toEqual([
      '+393471112233',
    ]);
  },
);

test.each(['%', '_', "' or 1=1"])('"%s" is text, and matches nothing', async (q) => {
  expect(numbers(await manager.read(`/lines?q=${encodeURIComponent(q)}`))).toEqual([]);
});

test('pages follow one another, and a damaged cursor is refused', async () => {
  const first = await manager.read('/lines?limit=2');
  const second = await manager.read(`/lines?limit=2&cursor=${first.nextCursor}`);
  expect([...numbers(first), ...numbers(second)]).toEqual(numbers(await manager.read('/lines')));
  expect(second.nextCursor).toBeNull();
  expect(await manager.get('/lines?cursor=xyz')).toMatchObject(refusal(400, 'invalidInput'));
});
