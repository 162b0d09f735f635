import { lineStatuses } from '@telecom/contract/features/lines/rules';
import { obstacleToOption } from '@telecom/server/features/offers/eligibility';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { aLine, anOffer, anOption, aUsage } from '../../support/records.ts';

const { given, db, orderDesk, settle } = await worldForFile();

const small = await given.feed('offers', anOffer({ monthlyFeeCents: 500, dataMb: 2048, sms: 0 }));
const large = await given.feed('offers', anOffer({ monthlyFeeCents: 2000, dataMb: null }));
const forStandard = await given.feed('offers', anOffer({ eligibleSimTypes: ['standard'] }));
const option = await given.feed('options', anOption());

const on = (client, { id } = client.line) => ({
  plan: () => client.read(`/lines/${id}/plan`),
  orders: async () => (await client.read(`/lines/${id}/orders`)).items,
  compare: () => client.get(`/lines/${id}/offer-comparison`),
  moveTo: (offer, more) =>
    client.post(`/lines/${id}/offer-changes`, { offerId: offer.id, ...more }),
  option: (type, more) =>
    client.post(`/lines/${id}/option-requests`, { type, optionId: option.id, ...more }),
});

const held = (line, fields) => ({
  lineId: line.id,
  optionId: option.id,
  activeFrom: '2026-06-01',
  ...fields,
});

async function decide(reply, outcome = { status: 'done' }) {
  await settle();
  expect(await orderDesk.decide(bodyOf(reply).id, outcome)).toBe(true);
  await settle();
}

test("offers are compared with the line's heaviest recent cycles, options included", async () => {
  const employee = await given.employee();
  const { line } = employee;
  await given.feed('lineOptions', held(line));
  await given.feed(
    'usage',
    aUsage(line, { date: '2026-09-30', dataMb: 99_000 }),
    aUsage(line, { date: '2026-10-01', dataMb: 3072, sms: 1 }),
    aUsage(line, { date: '2027-01-02', dataMb: 10, minutes: 40 }),
  );

  const { alternatives, ...comparison } = bodyOf(await on(employee).compare());
  expect(comparison).toMatchObject({
    current: { id: line.offerId },
    peakUsage: { dataMb: 3072, minutes: 40, sms: 1 },
    hasClosedCycle: true,
  });
  expect(alternatives[0]).toMatchObject({ id: small.id, totalFeeCents: 700, tooSmallFor: ['sms'] });
  expect(alternatives.at(-1)).toMatchObject({ id: large.id, tooSmallFor: [] });
  expect(alternatives.filter(({ id }) => [forStandard.id, line.offerId].includes(id))).toEqual([]);

  const link = db.updateTable('simLinks').where('lineId', '=', line.id);
  await link.set({ historyFrom: '2026-10-02' }).execute();
  expect(bodyOf(await on(employee).compare())).toMatchObject({
    peakUsage: { dataMb: 10 },
    hasClosedCycle: false,
  });
});

test('an offer change is ordered once, is rejected with a reason, and then goes through', async () => {
  const line = on(await given.employee());
  const replies = await Promise.all(Array.from({ length: 20 }, () => line.moveTo(large)));
  expect(new Set(replies.map((reply) => bodyOf(reply).id)).size).toBe(1);
  expect(await line.moveTo(small)).toMatchObject(refusal(409, 'otherOrderPending'));

  await decide(replies[0], { status: 'rejected', reason: 'Credito insufficiente' });
  expect(await line.orders()).toMatchObject([{ reason: 'Credito insufficiente' }]);
  expect((await line.plan()).offer.monthlyFeeCents).toBe(999);

  await decide(await line.moveTo(small, { feeCents: 500 }));
  expect((await line.plan()).offer.id).toBe(small.id);
  expect(await line.moveTo(small)).toMatchObject(refusal(409, 'offerNotAvailable'));
});

test('an option is added once, removed, and can be added again', async () => {
  const line = on(await given.employee());
  expect(await line.option('removeOption')).toMatchObject(refusal(409, 'optionNotActive'));
  const [added] = await Promise.all([line.option('addOption'), line.option('addOption')]);
  expect(await line.orders()).toMatchObject([{ status: 'pending', targetName: option.name }]);
  expect(await line.option('removeOption')).toMatchObject(refusal(409, 'otherOrderPending'));
  expect((await line.plan()).options).toEqual([]);

  await decide(added);
  expect(await line.plan()).toMatchObject({
    options: [{ id: option.id, feeCents: 200, activeFrom: '2027-01-08' }],
    availableOptions: [],
  });
  expect(await line.option('addOption')).toMatchObject(refusal(409, 'optionAlreadyActive'));

  await decide(await line.option('removeOption'));
  expect(await line.plan()).toMatchObject({ options: [], availableOptions: [{ id: option.id }] });
  expect(bodyOf(await line.option('addOption')).status).toBe('pending');
});

test('a repeat that arrives while the confirmation is loading orders nothing', async () => {
  const employee = await given.employee();
  const line = on(employee);
  const { id } = bodyOf(await line.option('addOption'));
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'
  `;

  const { repeat } = await db.transaction().execute(async (load) => {
    await load.insertInto('lineOptions').values(held(employee.line)).execute();
    await load.updateTable('orders').where('id', '=', id).set({ status: 'done' }).execute();
    const reply = line.option('addOption');
    await expect.poll(async () => (await waiting.execute(db)).rows.length).toBeGreaterThan(0);
    return { repeat: reply };
  });
  expect(await repeat).toMatchObject(refusal(409, 'optionAlreadyActive'));
});

test('nothing is ordered at another price, or from outside the catalogue', async () => {
  const line = on(await given.employee());
  for (const [reply, code] of [
    [line.moveTo(small, { feeCents: 499 }), 'feeChanged'],
    [line.option('addOption', { feeCents: 0 }), 'feeChanged'],
    [line.moveTo(forStandard), 'offerNotAvailable'],
    [line.moveTo({ id: 'O-none' }), 'offerNotAvailable'],
    [line.option('addOption', { optionId: 'P-none' }), 'optionNotAvailable'],
  ]) {
    expect(await reply).toMatchObject(refusal(409, code));
  }
  expect(await line.orders()).toEqual([]);
});

test('on a standard SIM nobody changes the offer, and only a manager the options', async () => {
  const holder = await given.employee({ simType: 'standard' });
  const [employee, manager] = [holder, await given.managerOf(holder.line.companyId)].map((client) =>
    on(client, holder.line),
  );
  const notEligible = refusal(403, 'simNotEligible');

  for (const line of [employee, manager]) {
    expect(await line.moveTo(forStandard)).toMatchObject(notEligible);
    expect(await line.compare()).toMatchObject(notEligible);
    expect(await line.plan()).toMatchObject({
      canChangeOffer: false,
      canChangeOptions: line === manager,
    });
  }
  expect(await employee.option('addOption')).toMatchObject(notEligible);
  expect(bodyOf(await manager.option('addOption')).status).toBe('pending');
});

test.each(lineStatuses.filter((status) => status !== 'active'))(
  'a line that is %s shows its plan and refuses changes',
  async (status) => {
    const record = await given.line({ status });
    const line = on(await given.managerOf(record.companyId), record);
    expect(await line.plan()).toMatchObject({ canChangeOffer: false, canChangeOptions: false });
    expect(await line.moveTo(large)).toMatchObject(refusal(403, 'lineNotActive'));
    expect(await line.option('addOption')).toMatchObject(refusal(403, 'lineNotActive'));
  },
);

test('one query judges a fleet as the API judges each of its lines', async () => {
  const { id: companyId } = await given.company();
  const fleet = [
    { obstacle: null },
    { obstacle: null, has: { activeUntil: '2027-01-07' } },
    { obstacle: 'optionAlreadyActive', has: { activeUntil: '2027-01-08' } },
    { obstacle: 'optionAlreadyActive', has: { activeFrom: '2027-02-01' } },
    { obstacle: 'lineNotMobile', is: { kind: 'fixed', simType: null } },
    { obstacle: 'lineNotActive', is: { status: 'suspended' } },
  ].map((each) => ({ ...each, line: aLine({ companyId, offerId: small.id, ...each.is }) }));
  await given.feed('lines', ...fleet.map(({ line }) => line));
  await given.feed(
    'lineOptions',
    ...fleet.flatMap(({ line, has }) => (has ? held(line, has) : [])),
  );

  const rule = obstacleToOption(
    'manager',
    { type: 'addOption', optionId: option.id },
    '2027-01-08',
  );
  const lines = db.selectFrom('lines').where('companyId', '=', companyId).orderBy('id');
  expect(await lines.select(rule.as('obstacle')).execute()).toEqual(
    fleet.map(({ obstacle }) => ({ obstacle })),
  );
  const manager = await given.managerOf(companyId);
  for (const { line, obstacle } of fleet) {
    expect((await on(manager, line).option('addOption')).body.code ?? null).toBe(obstacle);
  }
});
