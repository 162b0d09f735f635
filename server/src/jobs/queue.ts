import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import { describeError } from '../log.ts';

/** With pg-boss's defaults a job takes a second to start, and a dead worker's 15 minutes to recover. */
export const promptQueue = { notify: true, heartbeatSeconds: 10 };

export function createQueue(databaseUrl: string, log: Logger): PgBoss {
  const queue = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
  });
  queue.on('error', (err) => log.error({ err }, 'job queue failed'));
  return queue;
}

/** Logs a failure, and passes on only what is safe for pg-boss to store with the job. */
export async function runLogged(log: Logger, job: string, run: () => Promise<void>) {
  await run().catch((err: unknown) => {
    log.error({ err, job }, 'job failed');
    throw new Error(describeError(err).message);
  });
}
