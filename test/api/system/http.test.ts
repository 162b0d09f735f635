import { once } from 'node:events';
import { request as startRequest } from 'node:http';

import { routes } from '@telecom/contract/routes';
import { expect, test, vi } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';

const world = await worldForFile({
  limits: { wrongPasswordsPerGuesser: { count: 1, seconds: 600 } },
});
const { api, given, context } = world;

test('readiness follows the database, and liveness does not', async () => {
  expect(await api.read('/health')).toEqual({ status: 'ok' });
  vi.spyOn(context.pool, 'connect').mockRejectedValue(
    Object.assign(new Error('no route'), { code: 'EHOSTUNREACH' }),
  );
  const reply = await api.get('/health');
  expect(reply).toMatchObject(refusal(503, 'unavailable'));
  expect(reply.headers.get('retry-after')).toBe('5');
  expect(await api.read('/live')).toEqual({ status: 'ok' });
});

test('the server outlives its database connections', async () => {
  await world.store.pool.query(
    'select pg_terminate_backend(pid, 20000) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
  await expect.poll(() => world.logs.join()).toContain('database connection lost');
  await expect.poll(async () => (await api.get('/health')).status).toBe(200);
});

test('OpenAPI describes every endpoint', async () => {
  const { paths } = await api.read('/openapi.json');
  for (const [name, { path, method }] of Object.entries(routes)) {
    expect(paths[path][method.toLowerCase()].operationId).toBe(name);
  }
  expect(paths['/lines/{lineId}'].get).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ name: 'lineId', in: 'path', required: true }],
  });
});

test.each([
  ['an unknown path', ['GET', '/nothing'], 404, 'notFound'],
  ['a malformed path', ['GET', '/lines/%E0%A4%A'], 400, 'invalidInput'],
  ['no body', ['POST', '/auth/otp'], 400, 'invalidInput'],
  ['broken JSON', ['POST', '/auth/otp', Buffer.from('{"phone":')], 400, 'invalidInput'],
  ['a NUL', ['POST', '/auth/login', { phone: '3\0', password: 'x' }], 400, 'invalidInput'],
  ['a huge body', ['POST', '/auth/otp', { phone: '3'.repeat(70_000) }], 413, 'tooLarge'],
  ['XML', ['POST', '/auth/otp', {}, { 'content-type': 'text/xml' }], 415, 'unsupportedMediaType'],
])('%s gets a problem with a stable code', async (_, request, status, code) => {
  const reply = await api.request(...request);
  expect(reply).toMatchObject(refusal(status, code));
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
});

test("a stranger's upload is refused before its body has come", async () => {
  const upload = startRequest(`${world.url}/api/holders/import`, {
    method: 'POST',
    headers: { 'content-type': 'text/csv', 'content-length': 1e6 },
  });
  upload.flushHeaders();
  const [{ statusCode }] = await once(upload, 'response');
  upload.destroy();
  expect(statusCode).toBe(401);
});

test('a problem names each wrong field', async () => {
  const { body } = await api.post('/auth/verify', { code: '12' });
  expect(body.detail).toBe('phone: is missing; code: must be the digits from the SMS');
});

test('an id of any shape is simply not found', async () => {
  const employee = await given.employee();
  for (const id of ['%00', "'", 'x'.repeat(80), 'x'.repeat(500)]) {
    expect(await employee.get(`/lines/${id}`)).toMatchObject(refusal(404, 'notFound'));
  }
});

test('a failure tells the caller only the id under which it is logged', async () => {
  const employee = await given.employee();
  const failure = Object.assign(new Error('disk on fire'), {
    detail: 'Failing row contains a secret',
  });
  vi.spyOn(context.pool, 'query').mockRejectedValueOnce(failure);

  const { body } = await employee.get(`/lines/${employee.line.id}`);
  expect(body).toEqual({
    status: 500,
    code: 'internal',
    title: 'Something went wrong on our side.',
    requestId: expect.stringMatching(/^\w{12}$/),
  });
  expect(world.logs.find((line) => line.includes(body.requestId))).toContain('disk on fire');
  expect(world.logs.join()).not.toContain('Failing row');
});

test('replies are never cached or sniffed', async () => {
  const { headers } = await api.get('/lines');
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('a forwarded address is not believed by default', async () => {
  const guessFrom = (address) =>
    api.post('/auth/login', { phone: '3399999999', password: 'x' }, { 'x-forwarded-for': address });
  expect((await guessFrom('127.0.0.2')).status).toBe(401);
  expect((await guessFrom('127.0.0.3')).status).toBe(429);
});
