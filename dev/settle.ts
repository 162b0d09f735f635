import type { Context } from '@telecom/server/context';
import { jobs, sweeps } from '@telecom/server/features/jobs';

/**
 * Does now what the server would do in time: runs each waiting retry once, syncs, runs the sweeps
 * and empties the queues. A job can make billing answer, so it goes on until billing is silent.
 */
export async function settle(context: Context): Promise<void> {
  const { queue } = context;
  for (const { name } of jobs) {
    for (const { id } of await queue.findJobs(name, { where: { state: 'retry' } })) {
      await queue.update(name, undefined, { id, startAfter: new Date(0) });
    }
  }
  await queue.drain();

  do {
    for (const sweep of sweeps) await sweep.run(context);
    await queue.drain();
  } while (await billingHasNews(context));
}

async function billingHasNews({ db, operator }: Context): Promise<boolean> {
  const { cursor } = await db.selectFrom('feedState').select('cursor').executeTakeFirstOrThrow();
  return (await operator.backOffice.changesSince(cursor, 1)).length > 0;
}
