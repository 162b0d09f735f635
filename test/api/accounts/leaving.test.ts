import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { dumpDatabase } from '../../support/dump.ts';
import { PASSWORD } from '../../support/given.ts';
import { inboxOf } from '../../support/notifications.ts';
import { anOption } from '../../support/records.ts';

const world = await worldForFile();
const { api, given, internal } = world;

const statuses = (...clients) =>
  Promise.all(clients.map(async (client) => (await client.get('/lines')).status));

function untilWaiting(statement) {
  const waiting = sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query ~ ${statement}
  `;
  const isWaiting = async () => (await waiting.execute(world.db)).rows.length > 0;
  return vi.waitUntil(isWaiting, { interval: 5, timeout: 20_000 });
}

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

test("a login deleted while a load decides its order gives way, and nobody's alert is lost", async () => {
  const [leaver, stayer] = [await given.employee(), await given.employee()];
  const option = await given.feed('options', anOption());
  const decisions = [];
  for (const { post, line } of [leaver, stayer]) {
    const order = { type: 'addOption', optionId: option.id };
    const { id } = bodyOf(await post(`/lines/${line.id}/option-requests`, order));
    decisions.push({ id, status: 'done' });
  }

  // This stops the load after it has decided the orders, and before it tells those who asked.
  const [loading, deleting] = await world.db.transaction().execute(async (tx) => {
    await sql`lock table credit_holds`.execute(tx);
    const load = given.feed('orders', ...decisions);
    await untilWaiting('credit_holds');
    const deletion = leaver.post('/account/deletion', { password: PASSWORD });
    await untilWaiting('delete from "users"');
    return [load, deletion];
  });

  await loading;
  expect((await deleting).status).toBe(204);
  expect(await inboxOf(stayer)).toMatchObject([{ type: 'orderDecided' }]);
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
