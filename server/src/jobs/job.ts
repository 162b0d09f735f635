import { fromKysely } from 'pg-boss';

import type { Context } from '../context.ts';
import type { Tx } from '../db/database.ts';
import { declareQueue, runLogged } from './queue.ts';

/** Work that must happen at least once. `run` must be safe to repeat, and `Data` holds ids alone. */
export interface Job<Data extends object = object> {
  name: string;
  /** How often a failed run is tried again. The wait doubles from 5 seconds up to 5 minutes. */
  retries: number;
  /** How many each process runs at once: 4 unless given. */
  atOnce?: number;
  run(context: Context, data: Data): Promise<void>;
}

/** The job commits with the transaction, or not at all. */
export async function enqueue<Data extends object>(
  { queue }: Context,
  tx: Tx,
  job: Job<Data>,
  data: Data,
): Promise<void> {
  await queue.send(job.name, data, { db: fromKysely(tx.withoutPlugins()) });
}

export async function startWorker(context: Context, job: Job): Promise<void> {
  const { queue, log } = context;
  await declareQueue(queue, {
    name: job.name,
    retryLimit: job.retries,
    retryDelay: 5,
    retryBackoff: true,
    retryDelayMax: 300,
  });
  const options = {
    localConcurrency: job.atOnce ?? 4,
    burstWhenBatchFull: true,
    // In case a notification is lost.
    notifyPollingIntervalSeconds: 5,
  };
  await queue.work<object>(job.name, options, async (due) => {
    for (const { data } of due) await runLogged(log, job.name, () => job.run(context, data));
  });
}
