import type { Context } from '@telecom/server/context';
import { jobs, sweeps } from '@telecom/server/features/jobs';

/**
 * Does now what the server would do in time: runs each waiting retry once, syncs, runs the sweeps
 * and empties the queues. A job can make billing answer, so it goes on until billing is silent.
 */
export async function settle(context: Context, dueSweeps = sweeps): Promise<void> {
  const { queue } = context;
  // An attempt that is under way may yet fail, and become a retry.
  await drain(context);
  for (const { name } of jobs) {
    for (const { id } of await queue.findJobs(name, { where: { state: 'retry' } })) {
      await queue.update(name, undefined, { id, startAfter: new Date(0) });
    }
  }
  await drain(context);

  do {
    for (const sweep of dueSweeps) await sweep.run(context);
    await drain(context);
  } while (await billingHasNews(context));
}

/** Draining wakes every worker, so it is worth a look first. */
async function drain({ pool, queue }: Context): Promise<void> {
  const { rowCount } = await pool.query(
    `select from pgboss.job where state = 'active' or (state < 'active' and name = any($1)) limit 1`,
    [jobs.map(({ name }) => name)],
  );
  if (rowCount) await queue.drain();
}

async function billingHasNews({ db, operator }: Context): Promise<boolean> {
  const { cursor } = await db.selectFrom('feedState').select('cursor').executeTakeFirstOrThrow();
  return (await operator.backOffice.changesSince(cursor, 1)).length > 0;
}
