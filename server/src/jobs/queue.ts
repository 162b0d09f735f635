import { PgBoss, type Queue } from 'pg-boss';
import type { Logger } from 'pino';

import { connectionOptions } from '../db/connection.ts';
import { describeError } from '../log.ts';
import type { Settings } from '../settings.ts';

export function createQueue({ databaseUrl, timeouts }: Settings, log: Logger): PgBoss {
  const queue = new PgBoss({
    ...connectionOptions(databaseUrl, timeouts.database),
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: 5,
    monitorIntervalSeconds: 5,
    // Finished jobs are removed this often. By default it is once a day.
    maintenanceIntervalSeconds: 3600,
  });
  queue.on('error', (err) => log.error({ err }, 'job queue failed'));
  queue.on('warning', ({ message }) => log.warn({ warning: message }, 'job queue warns'));
  return queue;
}

export async function declareQueue(queue: PgBoss, { name, policy, ...own }: Queue): Promise<void> {
  // With pg-boss's defaults a job takes a second to start, and a dead worker's 15 minutes to recover.
  const options = { notify: true, heartbeatSeconds: 10, ...own };
  await queue.createQueue(name, { ...options, policy });
  // Creating leaves a queue that exists with the options of an earlier release.
  await queue.updateQueue(name, options);
}

/** Logs a failure, and passes on only what is safe for pg-boss to store with the job. */
export async function runLogged(log: Logger, job: string, run: () => Promise<void>) {
  await run().catch((err: unknown) => {
    log.error({ err, job }, 'job failed');
    throw new Error(describeError(err).message);
  });
}
