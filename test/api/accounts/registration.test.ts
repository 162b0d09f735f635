import { CONSENT_VERSION } from '@telecom/contract/features/accounts/rules';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { dumpDatabase } from '../../support/dump.ts';
import { PASSWORD } from '../../support/given.ts';

const world = await worldForFile();
const { api, internal, given, sms, db } = world;

async function codeFor(phone, purpose) {
  await api.post('/auth/otp', { phone, purpose });
  return sms.lastCodeFor(phone);
}

async function register(phone, fields) {
  const code = fields?.code ?? (await codeFor(phone, 'register'));
  return api.post('/auth/register', { phone, code, password: PASSWORD, consent: true, ...fields });
}

test('registering signs the holder in, and records the consent', async () => {
  const line = await given.line({ company: { offerFamily: 'B' } });
  const { body } = await register(line.number);
  expect(body.user).toMatchObject({
    role: 'employee',
    offerFamily: 'B',
    phone: line.number,
    primaryLineId: line.id,
  });

  const stored = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', body.user.id)
    .executeTakeFirst();
  expect(stored.consentVersion).toBe(CONSENT_VERSION);
  expect(stored.consentedAt.toISOString()).toMatch(/^2027-01-08T10/);
  expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
});

test.each([
  [{ password: 'corta1' }, 'weakPassword'],
  [{ password: 'senzanumeri' }, 'weakPassword'],
  [{ password: 'Password1' }, 'commonPassword'],
  [{ consent: false }, 'consentRequired'],
])('%o is refused, and the code stays good', async (fields, error) => {
  const { number } = await given.line();
  const code = await codeFor(number, 'register');
  expect(await register(number, { code, ...fields })).toMatchObject(refusal(400, error));
  expect((await register(number, { code })).status).toBe(200);
});

test('registering again never overwrites the password', async () => {
  const { line, user } = await given.employee();
  expect(await register(line.number, { password: 'libeccio42' })).toMatchObject(
    refusal(409, 'alreadyRegistered'),
  );
  expect((await given.signIn({ phone: line.number })).user).toEqual(user);
});

test('a code creates a login after the consent, with no password until it registers', async () => {
  const { number: phone } = await given.line();
  const code = await codeFor(phone, 'signIn');
  expect(await api.post('/auth/verify', { phone, code })).toMatchObject(
    refusal(400, 'consentRequired'),
  );

  const { body } = await api.post('/auth/verify', { phone, code, consent: true });
  expect(await api.post('/auth/login', { phone, password: '' })).toMatchObject(
    refusal(401, 'wrongCredentials'),
  );

  await register(phone);
  expect((await given.signIn({ phone })).user.id).toBe(body.user.id);
  const again = await api.post('/auth/verify', { phone, code: await codeFor(phone, 'signIn') });
  expect(again.body.user.id).toBe(body.user.id);
});

test('no password, code or token reaches the log or the database', async () => {
  const employee = await given.employee();
  await employee.get('/lines?q=5550123');
  const written = world.logs.join() + (await dumpDatabase(world));

  expect(written).toContain(employee.user.id);
  expect(written).toContain('/api/auth/register');
  for (const secret of [PASSWORD, employee.token, 'q=5550123'])
    expect(written).not.toContain(secret);
  expect(written).not.toMatch(new RegExp(`[">]${sms.lastCodeFor(employee.line.number)}\\b`));
});

test('the portal creates a manager, whose e-mail is matched in any letter case', async () => {
  const { vatNumber, id } = await given.company();
  const form = { vatNumber, email: 'Anna.Rossi@Example.com', password: PASSWORD };
  expect((await internal.post('/internal/managers', form)).body).toMatchObject({
    role: 'manager',
    companyId: id,
  });
  expect((await given.signIn({ email: ' anna.rossi@EXAMPLE.com' })).user.companyId).toBe(id);
  expect(await internal.post('/internal/managers', form)).toMatchObject(refusal(409, 'emailTaken'));
});

test('a manager is created only for a company that is known beyond doubt', async () => {
  const form = { vatNumber: '88888888888', email: 'bruno@example.com', password: PASSWORD };
  const create = (fields) => internal.post('/internal/managers', { ...form, ...fields });
  expect(await create()).toMatchObject(refusal(404, 'unknownCompany'));

  await given.company({ vatNumber: form.vatNumber });
  const { id, billingAccount } = await given.company({ vatNumber: form.vatNumber });
  expect(await create()).toMatchObject(refusal(409, 'ambiguousCompany'));
  expect((await create({ billingAccount })).body.companyId).toBe(id);
});
