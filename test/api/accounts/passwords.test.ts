import { expect, onTestFinished, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { createClient, refusal } from '../../support/client.ts';
import { PASSWORD } from '../../support/given.ts';

const { api, given, internal, logs, mail, sms, url } = await worldForFile();

const NEW_PASSWORD = 'grecale58';
const patiently = { timeout: 15_000 };
const statusOf = async (client) => (await client.get('/account')).status;
const signInStatus = async (login, password) =>
  (await api.post('/auth/login', { ...login, password })).status;

async function textedCode(phone, purpose = 'reset') {
  await api.post('/auth/otp', { phone, purpose });
  return sms.lastCodeFor(phone);
}

async function mailedCode(email) {
  await api.post('/auth/reset/mail', { email: email.toUpperCase() });
  await expect.poll(() => mail.sentTo(email), patiently).toHaveLength(1);
  return mail.sentTo(email)[0].text.slice(0, 6);
}

const aManager = async () => given.managerOf((await given.company()).id);

test('a change needs the current password and a good new one, and ends every session', async () => {
  const employee = await given.employee();
  const login = { phone: employee.line.number };
  const elsewhere = await given.signIn(login);
  const change = (password, newPassword) =>
    employee.post('/account/password', { password, newPassword });

  expect(await change('libeccio42', NEW_PASSWORD)).toMatchObject(refusal(403, 'wrongPassword'));
  expect(await change(PASSWORD, 'password1')).toMatchObject(refusal(400, 'commonPassword'));
  expect((await change(PASSWORD, NEW_PASSWORD)).status).toBe(204);
  expect([await statusOf(employee), await statusOf(elsewhere)]).toEqual([401, 401]);
  expect(await signInStatus(login, PASSWORD)).toBe(401);
  expect(await signInStatus(login, NEW_PASSWORD)).toBe(200);
});

test.each([
  ['an employee by SMS', () => given.employee(), 'phone', textedCode],
  ['a manager by e-mail', aManager, 'email', mailedCode],
])('a reset, for %s, works once and ends the other sessions', async (_, create, name, codeFor) => {
  const before = await create();
  const login = { [name]: before.user[name] };
  const code = await codeFor(before.user[name]);
  const reset = (password) => api.post('/auth/reset', { ...login, code, password });

  expect(await reset('short')).toMatchObject(refusal(400, 'weakPassword'));
  const after = createClient(url, (await reset(NEW_PASSWORD)).body.token);
  expect(await reset('scirocco63')).toMatchObject(refusal(401, 'wrongCode'));
  expect([await statusOf(before), await statusOf(after)]).toEqual([401, 200]);
  expect(await signInStatus(login, PASSWORD)).toBe(401);
  expect(await signInStatus(login, NEW_PASSWORD)).toBe(200);
});

test('a reset takes no sign-in code, and creates no login', async () => {
  const { number: phone } = await given.line();
  const reset = (code) => api.post('/auth/reset', { phone, code, password: NEW_PASSWORD });
  expect(await reset(await textedCode(phone, 'signIn'))).toMatchObject(refusal(401, 'wrongCode'));
  expect(await reset(await textedCode(phone))).toMatchObject(refusal(409, 'notRegistered'));
});

test('replies do not reveal who is a manager, even while the mail server is down', async () => {
  const { user } = await aManager();
  mail.state.isDown = true;
  onTestFinished(() => void (mail.state.isDown = false));

  async function repliesFor(email) {
    const replies = [
      await api.post('/auth/reset', { email, code: '000000', password: NEW_PASSWORD }),
    ];
    for (let n = 0; n < 6; n++) replies.push(await api.post('/auth/reset/mail', { email }));
    return replies.map(({ status, body }) => ({ status, body }));
  }
  const replies = await repliesFor(user.email);
  expect(replies.map(({ status }) => status)).toEqual([401, 200, 200, 200, 200, 200, 429]);
  expect(await repliesFor('nobody@example.com')).toEqual(replies);
  await expect
    .poll(() => logs.join('').match(/"attempt":1,"msg":"the reset mail failed/g), patiently)
    .toHaveLength(5);
});

test("a removed manager's code does not open a later login with their address", async () => {
  const { email } = (await aManager()).user;
  const code = await mailedCode(email);
  await internal.request('DELETE', `/internal/managers?email=${email}`);
  const { vatNumber } = await given.company();
  await internal.post('/internal/managers', { vatNumber, email, password: PASSWORD });

  expect((await api.post('/auth/reset', { email, code, password: NEW_PASSWORD })).status).toBe(401);
  expect(await signInStatus({ email }, PASSWORD)).toBe(200);
});
