import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, createClient, refusal } from '../../support/client.ts';
import {
  billingDecides,
  custodyOf,
  roomForCodes,
  stillOpen,
  waysIn,
} from '../../support/custody.ts';
import { PASSWORD } from '../../support/given.ts';
import { aSim } from '../../support/records.ts';

const world = await worldForFile({ limits: roomForCodes });
const { api, db, given, sms } = world;

const { companyId } = await given.line();
const manager = await given.managerOf(companyId);
const accomplice = await given.employee({ companyId });
const signedOut = refusal(401, 'unauthenticated');

async function aHeldLine() {
  const holder = await given.employee({ companyId });
  const { line } = holder;
  return { holder, line, own: custodyOf(holder, line), managed: custodyOf(manager, line) };
}

async function aBlockedLine(...sims) {
  const scene = await aHeldLine();
  for (const sim of sims) await given.feed('sims', aSim(scene.line, sim));
  bodyOf(await scene.managed.block());
  await billingDecides(world, scene.line);
  return scene;
}

async function getsCodes({ number: phone }) {
  const before = sms.lastCodeFor(phone);
  bodyOf(await api.post('/auth/otp', { phone, purpose: 'signIn' }));
  return sms.lastCodeFor(phone) !== before;
}

test('whoever holds a blocked SIM cannot get in, link it or reset the password', async () => {
  const { holder, line, own } = await aHeldLine();
  const stolenPhone = await given.signIn({ phone: line.number });
  const colleague = await given.employee({ companyId });
  await given.link(colleague, line);
  const withCodesSentBefore = await waysIn(world, line, accomplice);

  expect(await own.block('a guess 1')).toMatchObject({ body: { code: 'wrongPassword' } });
  expect(await own.block()).toMatchObject({ body: { code: 'wrongPassword' } });
  bodyOf(await own.block(PASSWORD));

  expect(await stolenPhone.get('/lines')).toMatchObject(signedOut);
  expect(await colleague.get(`/lines/${line.id}`)).toMatchObject(refusal(404, 'notFound'));
  expect(await stillOpen(withCodesSentBefore)).toEqual([]);

  const texts = sms.sentTo(line.number).length;
  expect(await stillOpen(await waysIn(world, line, accomplice))).toEqual([]);
  bodyOf(await holder.post('/account/otp', { purpose: 'confirm' }));
  expect(sms.sentTo(line.number)).toHaveLength(texts);

  expect(await own.sim()).toMatchObject({ block: { status: 'pending' }, actions: [] });
  await billingDecides(world, line);
  const elsewhere = custodyOf(await given.signIn({ phone: line.number }), line);
  expect(await elsewhere.sim()).toMatchObject({ block: { status: 'done' }, actions: [] });
});

test("a manager's block voids the password that a thief has reset, even after the thief's own", async () => {
  const { line, managed } = await aHeldLine();
  const ways = await waysIn(world, line, accomplice);
  const thief = createClient(world.url, bodyOf(await ways.reset()).token);
  bodyOf(await custodyOf(thief, line).block('scirocco99'));

  expect((await managed.sim()).actions).toEqual(['voidPassword']);
  await Promise.all([1, 2, 3].map(async () => bodyOf(await managed.block())));

  expect(await thief.get('/lines')).toMatchObject(signedOut);
  const signIn = await api.post('/auth/login', { phone: line.number, password: 'scirocco99' });
  expect(signIn.body.code).toBe('wrongCredentials');
  const { items } = await manager.read(`/activity?lineId=${line.id}`);
  expect(items.map(({ action }) => action)).toEqual(['voidPassword', 'blockSim']);
});

test.each(['signIn', 'reset', 'link', 'network'])(
  'an attempt that is under way as the block commits gets nothing: %s',
  async (way) => {
    const { holder, line, managed } = await aHeldLine();
    const ways = await waysIn(world, line, accomplice);
    const waiting = sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    `;
    const expectWaiting = (count) =>
      expect.poll(async () => (await waiting.execute(db)).rows.length).toBe(count);

    // Holding the session's row stops the block just before its commit.
    const replies = await db.transaction().execute(async (tx) => {
      await sql`select from sessions where user_id = ${holder.user.id} for update`.execute(tx);
      const block = managed.block();
      await expectWaiting(1);
      const attempt = stillOpen({ [way]: ways[way] });
      await expectWaiting(2);
      return [block, attempt];
    });
    expect(await Promise.all(replies)).toMatchObject([{ status: 204 }, []]);
  },
);

test('only the holder or a manager has a say, and only on a mobile line in service', async () => {
  const { line } = await aHeldLine();
  const colleague = await given.employee({ companyId });
  await given.link(colleague, line);
  const linked = custodyOf(colleague, line);
  expect(await linked.sim()).toEqual({ block: null, actions: [] });
  expect(await linked.block(PASSWORD)).toMatchObject(refusal(403, 'notTheHolder'));

  const blockOne = async (fields) =>
    custodyOf(manager, await given.line({ companyId, ...fields })).block();
  expect((await blockOne({ kind: 'fixed', number: '+390212345678' })).status).toBe(404);
  expect(await blockOne({ status: 'ceased' })).toMatchObject(refusal(403, 'lineNotActive'));
  expect((await blockOne({ status: 'suspended' })).status).toBe(204);
});

test('a rejected block keeps the SIM out until it is withdrawn, and its old codes for good', async () => {
  const { line, own, managed } = await aHeldLine();
  const withCodesSentBefore = await waysIn(world, line, accomplice);
  bodyOf(await own.block(PASSWORD));
  expect(await own.withdraw()).toMatchObject(refusal(409, 'blockStands'));
  expect(await managed.replace()).toMatchObject(refusal(409, 'otherOrderPending'));

  await billingDecides(world, line, 'Riprova più tardi');
  bodyOf(await own.block(PASSWORD));
  await billingDecides(world, line, 'Portabilità in corso');
  await given.feed('lines', { ...line, statusAsOf: '2027-01-08T12:00:00Z' });
  expect(await own.sim()).toMatchObject({
    block: { status: 'rejected', reason: 'Portabilità in corso', lifted: null },
    actions: ['blockSim', 'withdrawBlock'],
  });
  expect(await managed.unblock()).toMatchObject(refusal(409, 'simNotBlocked'));
  expect(await getsCodes(line)).toBe(false);

  bodyOf(await own.withdraw());
  expect(await stillOpen(withCodesSentBefore)).toEqual(['network']);
  expect(await getsCodes(line)).toBe(true);
});

test.each([
  ['unblock', 'replace', 'unblock'],
  ['replace', 'unblock', 'newSim'],
])('an order to %s lifts the block once billing confirms it', async (remedy, other, by) => {
  const { line, managed } = await aBlockedLine({});
  bodyOf(await managed[remedy]());
  await billingDecides(world, line, 'Documento mancante');
  expect((await managed.sim()).block.remedy).toMatchObject({ reason: 'Documento mancante' });

  await Promise.all([1, 2, 3].map(async () => bodyOf(await managed[remedy]())));
  expect(await managed[other]()).toMatchObject(refusal(409, 'otherOrderPending'));
  expect(await getsCodes(line)).toBe(false);
  const { id } = await billingDecides(world, line);
  expect(await managed.sim()).toMatchObject({ block: { lifted: { by } }, actions: ['blockSim'] });
  const holder = await given.holderOf(line);
  expect(await holder.read(`/lines/${line.id}`)).toMatchObject({ status: 'active' });

  bodyOf(await managed.block());
  await given.feed('orders', { id, status: 'done' });
  expect(await getsCodes(line)).toBe(false);
});

test('a stale `active` record lifts nothing, and a later one does', async () => {
  const { line, managed } = await aBlockedLine();
  const at = (time, status = 'active') => ({ ...line, status, statusAsOf: `2027-01-08T${time}Z` });

  for (const records of [
    [at('09:59')],
    [{ ...line, creditAsOf: '2027-01-08T09:59Z' }],
    [at('12:00', 'suspended'), at('11:00')],
    [{ ...line, status: 'suspended', creditAsOf: '2027-01-08T12:00Z' }],
    [{ ...line, creditAsOf: '2027-01-08T09:59Z' }],
  ]) {
    await given.feed('lines', ...records);
    expect(await getsCodes(line)).toBe(false);
  }

  await given.feed('lines', at('13:00'));
  expect((await managed.sim()).block.lifted).toMatchObject({ by: 'unblock' });
  expect(await getsCodes(line)).toBe(true);
});

test('an undated `active` record lifts a block only once billing has confirmed it', async () => {
  const { line, own } = await aHeldLine();
  bodyOf(await own.block(PASSWORD));
  await given.feed('lines', line);
  expect(await getsCodes(line)).toBe(false);

  await billingDecides(world, line);
  expect(await getsCodes(line)).toBe(false);
  await given.feed('lines', line);
  expect(await getsCodes(line)).toBe(true);
});

test('a manager judges a line that is active by a record older than its block', async () => {
  const { line, own, managed } = await aHeldLine();
  bodyOf(await own.block(PASSWORD));
  await billingDecides(world, line);
  expect(await managed.withdraw()).toMatchObject(refusal(409, 'blockStands'));

  await given.feed('lines', { ...line, creditAsOf: '2027-01-08T09:59Z' });
  expect(await own.withdraw()).toMatchObject(refusal(409, 'blockStands'));
  bodyOf(await managed.withdraw());
  expect(await getsCodes(line)).toBe(true);
});

test('only a card that is really new lifts a block', async () => {
  const today = { activatedAt: '2027-01-08' };
  const earlier = { iccid: '8939100000000099991', ...today };
  const stolen = { iccid: '8939100000000099992', ...today };
  const { line, managed } = await aBlockedLine(earlier, stolen);

  for (const sim of [stolen, earlier, stolen, { activatedAt: '2019-03-01' }, stolen]) {
    await given.feed('sims', aSim(line, sim));
    expect(await getsCodes(line)).toBe(false);
  }
  await given.feed('sims', aSim(line, today));
  expect((await managed.sim()).block.lifted).toMatchObject({ by: 'newSim' });
  expect(await getsCodes(line)).toBe(true);
});

test("a line's first card, reported late, is taken for the lost one", async () => {
  const { line } = await aBlockedLine();
  await given.feed('sims', aSim(line));
  expect(await getsCodes(line)).toBe(false);
  await given.feed('sims', aSim(line));
  expect(await getsCodes(line)).toBe(true);
});
