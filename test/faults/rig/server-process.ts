// The real server, whose operator module calls the stand-ins' process.
import { flushCompileCache } from 'node:module';
import { setTimeout } from 'node:timers/promises';

import { jobs, sweeps } from '@telecom/server/features/jobs';
import { operatorMethods } from '@telecom/server/operator';
import { startServer } from '@telecom/server/server';

import { fastClock } from './clock.ts';
import { callAt, serveMethodsOf } from './remote.ts';

// Node would write it on exit, and a kill leaves no time for that.
flushCompileCache();
process.on('disconnect', () => process.exit());
const { settings, partnersUrl, startedAt } = JSON.parse(process.argv[2]);

const operator = { sms: {}, backOffice: {}, payments: {} };
for (const [name, part] of Object.entries(operator)) {
  for (const method of operatorMethods[name]) {
    part[method] = (...args) => callAt(partnersUrl, `${name}.${method}`, ...args);
  }
}
const { url, context } = await startServer({ settings, operator, clock: fastClock(startedAt) });

// A step that comes every ten seconds would make a hundred kills take an hour. So until the run's
// last part, sweeps and retries also come twice a second.
let isHurried = true;
async function hurry(work) {
  while (isHurried) await Promise.allSettled([work(), setTimeout(500)]);
}
for (const sweep of sweeps) if (sweep.every === '10 seconds') void hurry(() => sweep.run(context));
void hurry(async () => {
  for (const { name } of jobs) {
    for (const { id } of await context.queue.findJobs(name, { where: { state: 'retry' } })) {
      await context.queue.update(name, undefined, { id, startAfter: new Date(0) });
    }
  }
});

const control = await serveMethodsOf({
  stopHurrying: () => void (isHurried = false),
  bytesInUse() {
    globalThis.gc();
    const { heapUsed, external } = process.memoryUsage();
    return heapUsed + external;
  },
});
process.send({ url, controlUrl: control.url });
