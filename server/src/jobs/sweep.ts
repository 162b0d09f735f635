import type { Context } from '../context.ts';
import { declareQueue, runLogged } from './queue.ts';

const schedules = {
  '10 seconds': '*/10 * * * * *',
  minute: '0 * * * * *',
  hour: '0 0 * * * *',
};

/**
 * Recurring work that looks at the rows and the clock, so that a missed run heals at the next.
 * It must be safe to run twice at once.
 */
export interface Sweep {
  name: string;
  every: keyof typeof schedules;
  run(context: Context): Promise<void>;
}

export async function scheduleSweep(context: Context, sweep: Sweep): Promise<void> {
  const { queue, log } = context;
  await declareQueue(queue, {
    name: sweep.name,
    policy: 'stately',
    retryLimit: 0,
    deleteAfterSeconds: 3600,
  });
  await queue.work(sweep.name, () => runLogged(log, sweep.name, () => sweep.run(context)));
  await queue.schedule(sweep.name, schedules[sweep.every], null, { precision: 'second' });
  await queue.send(sweep.name);
}
