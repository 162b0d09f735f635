// One run, in order: faults under steady traffic, and then the audit. FAULTS=long makes it long.
import { setTimeout } from 'node:timers/promises';

import { defaultTimeouts } from '@telecom/server/timeouts';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { seededRandom } from '../../dev/random.ts';
import { createClient } from '../support/client.ts';
import { topUp } from '../support/payments.ts';
import { audits } from './audit.ts';
import { noLimits } from './no-limits.ts';
import { expectFeedToCatchUp, expectProgress, unfinished } from './progress.ts';
import { callAt } from './rig/remote.ts';
import { startRig } from './rig/rig.ts';
import { PATIENCE, setScene } from './scene.ts';
import { steps } from './steps.ts';
import { startTraffic } from './traffic.ts';

const IS_LONG = process.env.FAULTS === 'long';
const KILLS_PER_STEP = IS_LONG ? 4 : 1;
const OUTAGE_MS = IS_LONG ? 30_000 : 500;
const TIMEOUT_MS = 2000;
const MOST_IN_FLIGHT = 40;

const seed = process.env.SEED ?? 1;
const random = seededRandom(seed);
const partnersGet = (ms) => ({
  ...defaultTimeouts,
  gateway: ms,
  billing: ms,
  sms: ms,
  mail: ms,
  database: 15_000,
});

vi.setConfig({ testTimeout: 2 * PATIENCE.timeout, hookTimeout: PATIENCE.timeout });
let unseenSteps = Object.values(steps).flatMap(Object.values);
const rig = await startRig({
  random: seededRandom(seed, 'wires'),
  settings: {
    limits: noLimits,
    timeouts: partnersGet(3_600_000),
    maxRequestsInFlight: MOST_IN_FLIGHT,
  },
  onMoment: (moment) => (unseenSteps = unseenSteps.filter((step) => !step.test(moment))),
});
afterAll(rig.close);
afterEach(rig.mend);

let traffic, diary;
beforeAll(async () => {
  traffic = await startTraffic(rig, await setScene(rig), seed);
  diary = traffic.diary;
});

const counts = { seed, kills: 0 };
afterAll(() => console.table(counts));

const outcomeOf = ({ status, headers }) => `${status}, retry after ${headers.get('retry-after')}`;
const TURNED_AWAY = /^503, retry after \d+$/;

describe('while the servers would wait an hour for a partner', () => {
  // More calls hang than the servers have database connections or workers.
  test.each([
    ['gateway', 'pay'],
    ['billing', 'order'],
    ['SMS', 'signIn'],
    ['mail', 'sendInvoice'],
  ])('hung %s holds up nothing that does not need it', async (partner, act) => {
    rig.breakPartner(partner, 'hangs');
    const rush = traffic.rush(act, 24);
    // Only a payment's own request waits for its partner.
    if (partner === 'gateway') await vi.waitUntil(() => rig.troubledCalls(partner) >= 24, PATIENCE);
    else await rush;
    await expectProgress(rig, { without: partner });
  });

  test('overload is turned away without waiting, and takes no memory', async () => {
    const [{ url, controlUrl }] = rig.servers();
    const [{ token, line }] = diary.employees;
    const pay = () => topUp({ ...createClient(url, token), line });
    async function flood() {
      for (let wave = 0; wave < (IS_LONG ? 100 : 10); wave++) {
        const replies = await Promise.all(Array.from({ length: 50 }, pay));
        for (const reply of replies) expect(outcomeOf(reply)).toMatch(TURNED_AWAY);
      }
      return callAt(controlUrl, 'bytesInUse');
    }

    rig.breakPartner('gateway', 'hangs');
    const crowd = Array.from({ length: MOST_IN_FLIGHT + 1 }, pay);
    await Promise.race(crowd);
    // A top-up that was already past the gateway leaves its place to one of these.
    await expectProgress(rig, { without: 'gateway' });
    const latecomers = Array.from({ length: MOST_IN_FLIGHT + 1 }, pay);
    await Promise.race(latecomers);

    const bytesBefore = await flood();
    expect((await flood()) - bytesBefore).toBeLessThan(10e6);

    await rig.mend();
    for (const reply of await Promise.all([...crowd, ...latecomers])) {
      if (reply.status === 200) diary.topUps.push(reply.body);
      else expect(outcomeOf(reply)).toMatch(TURNED_AWAY);
    }
  });
});

describe.each(Object.entries(steps))('a server is killed in mid-%s', (flow, moments) => {
  beforeAll(() => rig.setForRestarts({ timeouts: partnersGet(TIMEOUT_MS) }));

  const all = Object.entries(moments);
  test.each(IS_LONG ? all : [random.pick(all)])('%s', async (step, moment) => {
    if (IS_LONG) await expectFeedToCatchUp(rig);
    for (let kill = 0; kill < KILLS_PER_STEP; kill++) {
      await rig.killAt(moment);
      // Every other kill comes while the last one's successor is still starting.
      if (++counts.kills % 2 === 0) await rig.restarted();
    }
    counts[`${flow}: ${step}`] = KILLS_PER_STEP;
  });
});

describe('from here on, with no restart', () => {
  beforeAll(rig.restarted);

  test("work resumes after the database's connections are cut", async () => {
    for (let cut = 0; cut < (IS_LONG ? 10 : 1); cut++) {
      rig.breakDatabase('cut');
      await expectProgress(rig);
    }
  });

  test.each(IS_LONG ? ['refuse', 'silence'] : ['refuse'])(
    'an unreachable database (%s) leaves the servers alive but not ready',
    async (how) => {
      rig.breakDatabase(how);
      const checks = rig.servers().map(async ({ url }) => {
        const { get } = createClient(url, diary.employees[0].token);
        const replies = await Promise.all([get('/lines'), get('/health')]);
        for (const reply of replies) expect(outcomeOf(reply)).toMatch(TURNED_AWAY);
        expect((await get('/live')).status).toBeLessThan(300);
      });
      await Promise.all([...checks, setTimeout(OUTAGE_MS)]);
      await rig.mend();
      await expectProgress(rig);
    },
  );

  const partners = ['gateway', 'billing', 'SMS', 'mail'];
  // The short run breaks all four at once.
  describe.each(IS_LONG ? partners.map((one) => [[one]]) : [[partners]])('%j', (broken) => {
    test.each(['hangs', 'fails'])('%s, and work resumes', async (fault) => {
      for (const partner of broken) rig.breakPartner(partner, fault);
      await vi.waitUntil(() => broken.every(rig.troubledCalls), PATIENCE);
      await setTimeout((IS_LONG ? 3 : 1) * TIMEOUT_MS);
      await rig.mend();
      await expectProgress(rig);
    });

    test('answers twice, and work goes on', async () => {
      for (const partner of broken) rig.breakPartner(partner, 'answers twice');
      await expectProgress(rig);
    });
  });

  test('the product still takes each step at which the long run kills', async () => {
    await expect.poll(() => unseenSteps, PATIENCE).toEqual([]);
  });

  test('all that was begun gets finished', async () => {
    if (IS_LONG) {
      for (const { controlUrl } of rig.servers()) await callAt(controlUrl, 'stopHurrying');
      await expectProgress(rig);
    }
    await traffic.stop();
    const afterDecisions = () => traffic.rush('decideOrders', 1).then(() => unfinished(rig));
    await expect.poll(afterDecisions, PATIENCE).toEqual([]);
  });

  test('no server crashed, and no customer met an error but "try again"', () => {
    expect.soft(rig.crashes).toEqual([]);
    expect.soft(diary.surprises).toEqual([]);
    const causeOf = (requestId) => rig.errors.find((line) => line.includes(requestId));
    expect(diary.failedRequests.map(causeOf)).toEqual([]);
  });

  test.each(Object.entries(audits))('%s', async (_, audit) => {
    Object.assign(counts, await audit(rig, diary));
  });
});
