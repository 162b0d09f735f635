import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { PASSWORD } from '../../support/given.ts';
import { aSim } from '../../support/records.ts';

const { api, given, sms } = await worldForFile({
  limits: { revealsPerUser: { count: 10, seconds: 3600 } },
});

const reveal = (client, line, password = PASSWORD) =>
  client.post(`/lines/${line.id}/sim/reveal`, { password });

async function employeeWithSim() {
  const employee = await given.employee();
  return { employee, line: employee.line, sim: await given.feed('sims', aSim(employee.line)) };
}

test('the details hold no code; the password reveals them, to a manager the PUK alone', async () => {
  const { employee, line, sim } = await employeeWithSim();
  const manager = await given.managerOf(line.companyId);
  for (const client of [employee, manager]) {
    expect(await client.read(`/lines/${line.id}/sim`)).toEqual({
      number: line.number,
      simType: 'prepaidBusiness',
      status: 'active',
      iccid: sim.iccid,
      activatedAt: '2024-05-01',
    });
  }

  const { body, headers } = await reveal(employee, line);
  expect(body).toEqual({ pin: sim.pin, puk: sim.puk });
  expect(headers.get('cache-control')).toBe('no-store');
  expect((await reveal(manager, line)).body).toEqual({ pin: null, puk: sim.puk });

  await given.feed('sims', aSim(line, { pin: '0042', puk: '00112233' }));
  expect((await reveal(employee, line)).body).toEqual({ pin: '0042', puk: '00112233' });
  await given.feed('lines', { ...line, status: 'ceased' });
  expect(await reveal(manager, line)).toMatchObject(refusal(403, 'lineNotActive'));
});

test('wrong passwords keep the session, stop after five, and a reset lifts the wait', async () => {
  const { employee, line } = await employeeWithSim();
  const guesses = await Promise.all(
    Array.from({ length: 7 }, (_, n) => reveal(employee, line, `libeccio${n}`)),
  );
  expect(guesses.filter(({ body }) => body.code === 'wrongPassword')).toHaveLength(5);
  expect(await reveal(employee, line)).toMatchObject(refusal(429, 'tooManyAttempts'));
  expect((await employee.get('/lines')).status).toBe(200);

  const login = { phone: line.number, password: 'grecale58' };
  await api.post('/auth/otp', { phone: line.number, purpose: 'reset' });
  await api.post('/auth/reset', { ...login, code: sms.lastCodeFor(line.number) });
  expect((await reveal(await given.signIn(login), line, login.password)).status).toBe(200);
});

test('even the right password reveals only so often', async () => {
  const { employee, line } = await employeeWithSim();
  for (let n = 0; n < 10; n++) expect((await reveal(employee, line)).status).toBe(200);
  expect(await reveal(employee, line)).toMatchObject(refusal(429, 'tooManyAttempts'));
});

test('a login with no password sets one by SMS code first, and only once', async () => {
  const line = await given.line();
  await given.feed('sims', aSim(line));
  const employee = await given.onNetwork(line);
  async function setPassword(password, purpose = 'setPassword') {
    await employee.post('/account/otp', { purpose });
    return employee.post('/account/first-password', {
      code: sms.lastCodeFor(line.number),
      password,
    });
  }

  expect(await employee.read('/account')).toEqual({ hasPassword: false });
  expect(await reveal(employee, line, '')).toMatchObject(refusal(409, 'noPassword'));
  expect(await setPassword(PASSWORD, 'confirm')).toMatchObject(refusal(401, 'wrongCode'));
  expect((await setPassword(PASSWORD)).status).toBe(204);
  expect((await setPassword('grecale58')).status).toBe(409);
  expect((await reveal(employee, line)).status).toBe(200);
});

test('a card that billing has not reported says so, and a fixed line has none', async () => {
  const { line, ...employee } = await given.employee();
  expect(await employee.read(`/lines/${line.id}/sim`)).toMatchObject({ iccid: null });
  expect(await reveal(employee, line)).toMatchObject(refusal(409, 'simNotReported'));

  const fixed = await given.line({ kind: 'fixed', number: '0212345678', simType: null });
  const manager = await given.managerOf(fixed.companyId);
  expect((await manager.get(`/lines/${fixed.id}/sim`)).status).toBe(404);
});
