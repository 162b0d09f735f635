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
  run(context: Context, data: Data, attempt: { isLast: boolean }): Promise<void>;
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
  // A retry that comes due sends no notification, so the worker polls as well.
  const options = {
    includeMetadata: true,
    localConcurrency: job.atOnce ?? 4,
    burstWhenBatchFull: true,
    notifyPollingIntervalSeconds: 5,
  } as const;
  await queue.work<object, void, typeof options>(job.name, options, async (due) => {
    for (const { data, retryCount, retryLimit } of due) {
      await runLogged(log, job.name, () =>
        job.run(context, data, { isLast: retryCount >= retryLimit }),
      );
    }
  });
}
