import { setTimeout } from 'node:timers/promises';

import { seededRandom } from '../../dev/random.ts';
import { aUsage } from '../support/records.ts';
import { customerActs } from './customers.ts';
import { issueOverdueInvoice, lines } from './scene.ts';

const pausesMs = {
  signIn: 1000,
  pay: 250,
  order: 1000,
  chat: 1000,
  sendInvoice: 1000,
  openInvoice: 5000,
  decideOrders: 500,
  reportUsage: 1000,
  issueInvoice: 1500,
};

/** Customers and billing, each doing one thing over and over, until stopped. */
export async function startTraffic(rig, scene, seed) {
  const diary = {
    employees: [],
    topUps: [],
    orders: new Set(),
    chatMessages: [],
    recipients: [],
    invoices: [scene.invoice],
    dataMb: new Map(),
    failedRequests: [],
    surprises: [],
  };
  const acts = { ...customerActs(rig, diary, scene), ...billingActs(rig, diary) };
  while (diary.employees.length < 3) await acts.signIn();

  let isRunning = true;
  const act = (name, random) => acts[name](random).catch((error) => diary.surprises.push(error));
  const underWay = Object.entries(pausesMs).map(async ([name, pauseMs]) => {
    const random = seededRandom(seed, name);
    while (isRunning) {
      // Otherwise, on a slow machine, restarts would leave billing ever further ahead.
      if (rig.servers().length > 0) await act(name, random);
      await setTimeout(pauseMs);
    }
  });

  const random = seededRandom(seed);
  return {
    diary,
    /** Many at once, on top of the usual. */
    rush(name, count) {
      const rush = Promise.all(Array.from({ length: count }, () => act(name, random)));
      underWay.push(rush);
      return rush;
    },
    async stop() {
      isRunning = false;
      await Promise.all(underWay);
    },
  };
}

function billingActs(rig, diary) {
  return {
    async decideOrders(random) {
      for (const { id, type, lineId, targetId } of await rig.standIns('orderDesk.pending')) {
        // After a rejection, a retry that is still on its way would rightly be a new order.
        const mayReject = type === 'credit' || diary.orders.has(`${lineId} ${targetId}`);
        const isRejected = mayReject && random.chance(0.3);
        const outcome = isRejected ? { status: 'rejected', reason: 'No' } : { status: 'done' };
        await rig.standIns('orderDesk.decide', id, outcome);
      }
    },

    /** This cycle's usage only grows, so its alerts follow from the last figure. Earlier days change freely. */
    async reportUsage(random) {
      const growth = diary.employees.slice(-8).map(({ line }) => {
        diary.dataMb.set(line.id, (diary.dataMb.get(line.id) ?? 0) + random.int(0, 3000));
        return aUsage(line, { dataMb: diary.dataMb.get(line.id) });
      });
      const corrections = Array.from({ length: 50 }, () =>
        aUsage(lines[random.int(0, 99)], {
          date: `2026-12-${random.int(10, 31)}`,
          roaming: random.chance(0.2),
          dataMb: random.int(0, 500),
          minutes: random.int(0, 60),
        }),
      );
      await rig.standIns('billing.publish', 'usage', [...growth, ...corrections]);
    },

    issueInvoice: async () => diary.invoices.push(await issueOverdueInvoice(rig)),
  };
}
