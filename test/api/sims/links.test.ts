import { formatPhone } from '@telecom/contract/phone';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { aCharge } from '../../support/charges.ts';
import { refusal } from '../../support/client.ts';
import { aLine } from '../../support/records.ts';

const { api, given, sms } = await worldForFile();

const wrongCode = refusal(401, 'wrongCode');
const linkedIds = async (client) =>
  (await client.read('/sim-links')).items.map((link) => link.lineId);
const statusOf = async (client, line) => (await client.get(`/lines/${line.id}`)).status;

async function linesBeside({ line: { companyId, offerId } }, count, fields) {
  const lines = Array.from({ length: count }, () => aLine({ companyId, offerId, ...fields }));
  await given.feed('lines', ...lines);
  return lines;
}

async function askCode(employee, { number: phone }) {
  await employee.post('/sim-links/otp', { phone });
  return { phone, code: sms.lastCodeFor(phone) };
}

test('two SIMs can be linked, a third only after one is removed, and the own one stays', async () => {
  const employee = await given.employee();
  const [first, second, third] = await linesBeside(employee, 3);
  expect(await statusOf(employee, first)).toBe(404);
  await given.link(employee, first);
  expect(await statusOf(employee, first)).toBe(200);
  expect(await employee.post('/sim-links/otp', { phone: formatPhone(first.number) })).toMatchObject(
    refusal(409, 'simAlreadyLinked'),
  );

  const earlyCode = await askCode(employee, third);
  await given.link(employee, second);
  const limit = { status: 409, body: { title: 'You can link at most two additional SIMs.' } };
  expect(await employee.post('/sim-links/otp', { phone: third.number })).toMatchObject(limit);
  expect(await employee.post('/sim-links', earlyCode)).toMatchObject(limit);

  expect(await employee.request('DELETE', `/sim-links/${employee.line.id}`)).toMatchObject(
    refusal(409, 'primarySimStays'),
  );
  await employee.request('DELETE', `/sim-links/${first.id}`);
  expect(await statusOf(employee, first)).toBe(404);
  await employee.post('/sim-links', earlyCode);
  expect(await linkedIds(employee)).toEqual([employee.line.id, second.id, third.id]);
});

test('ten SIM links at once leave three', async () => {
  const employee = await given.employee();
  const codes = [];
  for (const line of await linesBeside(employee, 10)) codes.push(await askCode(employee, line));

  const replies = await Promise.all(codes.map((code) => employee.post('/sim-links', code)));
  expect(replies.filter(({ body }) => body.code === 'simLimitReached')).toHaveLength(8);
  expect(await linkedIds(employee)).toHaveLength(3);
});

test('a code for linking says who asks, signs nobody in and links for nobody else', async () => {
  const employee = await given.employee();
  const colleague = await given.employee({ companyId: employee.line.companyId });
  const [line] = await linesBeside(employee, 1);
  const code = await askCode(employee, line);

  const [{ text }] = sms.sentTo(line.number);
  expect(text).toContain(
    `collegare questa SIM all'accesso del ${formatPhone(employee.line.number)}`,
  );
  expect(text.length).toBeLessThanOrEqual(160);
  expect(await api.post('/auth/verify', { ...code, consent: true })).toMatchObject(wrongCode);
  expect(await colleague.post('/sim-links', code)).toMatchObject(wrongCode);
  expect((await employee.post('/sim-links', code)).body).toEqual({ lineId: line.id });
});

test('only an active line of the same company gets a code, and the reply does not tell', async () => {
  const employee = await given.employee();
  const [suspended] = await linesBeside(employee, 1, { status: 'suspended' });
  for (const { number: phone } of [suspended, await given.line(), { number: '3399999999' }]) {
    expect((await employee.post('/sim-links/otp', { phone })).body).toEqual({
      expiresInSeconds: 300,
    });
    expect(sms.sentTo(phone)).toEqual([]);
  }

  const [line] = await linesBeside(employee, 1);
  const code = await askCode(employee, line);
  await given.feed('lines', { ...line, status: 'suspended' });
  expect(await employee.post('/sim-links', code)).toMatchObject(wrongCode);
});

test("a linker's history starts with the cycle in which they linked", async () => {
  const employee = await given.employee();
  const [line] = await linesBeside(employee, 1, { cycleStart: '2024-05-20' });
  await given.link(employee, line);
  await given.feed(
    'charges',
    ...['2026-12-19', '2026-12-20'].map((date) => aCharge(line, { date })),
  );

  async function datesFor(client) {
    const pages = ['2026-11', '2026-12'].map((month) =>
      client.get(`/lines/${line.id}/charges?month=${month}`),
    );
    return (await Promise.all(pages))
      .flatMap(({ body }) => body.items ?? [])
      .map(({ date }) => date);
  }
  expect(await datesFor(employee)).toEqual(['2026-12-20']);
  expect(await datesFor(await given.holderOf(line))).toEqual(['2026-12-19', '2026-12-20']);
});

async function linkedColleagues() {
  const holder = await given.employee();
  const linker = await given.employee({ companyId: holder.line.companyId });
  await given.link(linker, holder.line);
  return { holder, linker };
}

test('a holder sees who has linked their line and removes them, never the reverse', async () => {
  const { holder, linker } = await linkedColleagues();
  expect((await holder.read('/linkers')).items).toMatchObject([
    { id: linker.user.id, number: linker.line.number },
  ]);
  expect((await linker.read('/linkers')).items).toEqual([]);
  for (const client of [linker, holder]) {
    expect((await client.request('DELETE', `/linkers/${holder.user.id}`)).status).toBe(404);
  }

  await holder.request('DELETE', `/linkers/${linker.user.id}`);
  expect(await statusOf(linker, holder.line)).toBe(404);
  expect(await linkedIds(linker)).toEqual([linker.line.id]);
});

test('a link outlasts a suspension, but not a reissued number', async () => {
  const { holder, linker } = await linkedColleagues();
  await given.feed('lines', { ...holder.line, status: 'suspended' }, linker.line);
  expect(await statusOf(linker, holder.line)).toBe(200);

  await given.feed('lines', { ...holder.line, status: 'ceased' });
  const [reissued] = await linesBeside(linker, 1, { number: holder.line.number });
  expect(await linkedIds(linker)).toEqual([linker.line.id]);
  expect([await statusOf(linker, holder.line), await statusOf(linker, reissued)]).toEqual([
    404, 404,
  ]);
});

test.each([
  ['holder', 'moves to another company'],
  ['linker', 'moves to another company'],
  ['linker', 'ceases'],
])("a link ends for good when the %s's line %s", async (who, event) => {
  const colleagues = await linkedColleagues();
  const { line } = colleagues[who];
  const change =
    event === 'ceases' ? { status: 'ceased' } : { companyId: (await given.company()).id };
  await given.feed('lines', { ...line, ...change });
  await given.feed('lines', line);

  const own = colleagues.linker.line;
  expect(await linkedIds(await given.signIn({ phone: own.number }))).toEqual([own.id]);
});
