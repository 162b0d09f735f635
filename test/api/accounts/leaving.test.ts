import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { dumpDatabase } from '../../support/dump.ts';
import { PASSWORD } from '../../support/given.ts';

const world = await worldForFile();
const { api, given, internal } = world;

const statuses = (...clients) =>
  Promise.all(clients.map(async (client) => (await client.get('/lines')).status));

test("signing out everywhere ends this login's sessions, and nobody else's", async () => {
  const employee = await given.employee();
  const elsewhere = await given.signIn({ phone: employee.line.number });
  const colleague = await given.employee({ companyId: employee.line.companyId });
  await employee.post('/auth/logout-everywhere');
  expect(await statuses(employee, elsewhere, colleague)).toEqual([401, 401, 200]);
});

test('deleting a login needs its password, leaves no trace of it, and keeps the line', async () => {
  const employee = await given.employee();
  const { line, user } = employee;
  await given.link(employee, await given.line({ companyId: line.companyId }));

  expect(await employee.post('/account/deletion', {})).toMatchObject(refusal(403, 'wrongPassword'));
  await employee.post('/account/deletion', { password: PASSWORD });
  expect(await statuses(employee)).toEqual([401]);
  expect(await dumpDatabase(world)).not.toContain(user.id);

  const again = await given.holderOf(line);
  expect(await again.read(`/lines/${line.id}`)).toMatchObject({ creditCents: 300 });
  expect((await again.read('/sim-links')).items).toHaveLength(1);
});

test('no table can keep a login from being deleted', async () => {
  const { rows } = await world.context.pool.query(`
    select conname from pg_constraint
    where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')
  `);
  expect(rows).toEqual([]);
});

test('the operator removes a manager, whose session and password stop working', async () => {
  const { id } = await given.company();
  const [removed, kept] = [await given.managerOf(id), await given.managerOf(id)];
  const { email } = removed.user;
  const remove = () =>
    internal.request('DELETE', `/internal/managers?email=${email.toUpperCase()}`);

  expect((await remove()).status).toBe(204);
  expect(await statuses(removed, kept)).toEqual([401, 200]);
  expect((await api.post('/auth/login', { email, password: PASSWORD })).status).toBe(401);
  expect(await remove()).toMatchObject(refusal(404, 'notFound'));
});
