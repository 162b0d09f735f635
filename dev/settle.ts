import type { Context } from '@telecom/server/context';
import { sweeps } from '@telecom/server/features/jobs';

/** Does now what the server would do in time: syncs, runs the sweeps and empties the queues. */
export async function settle(context: Context): Promise<void> {
  for (const sweep of sweeps) await sweep.run(context);
  await context.queue.drain();
}
