import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import type { BillingChange } from '../../operator/billing-feed.ts';
import { feedKinds } from '../feed-kinds.ts';
import { BATCH_SIZE, validateBatch, type Entry } from './batch.ts';
import { inLoad, storeBatch } from './load.ts';
import { setAside } from './set-aside.ts';

/** Consecutive changes of one kind, and the cursors on either side of them. */
interface Run {
  kind: string;
  entries: Entry[];
  after: string | null;
  through: string;
}

export const syncBilling: Sweep = {
  name: 'sync-billing',
  every: '10 seconds',
  async run(context) {
    const { db, clock } = context;
    for (;;) {
      const cursor = await storedCursor(db);
      const syncedAt = clock.now();
      const changes = await askBilling(context, cursor);
      if (changes.length === 0) {
        await db.updateTable('feedState').set({ syncedAt }).execute();
        return;
      }
      for (const run of toRuns(cursor, changes)) await loadRun(context, run);
    }
  },
};

async function askBilling({ operator }: Context, cursor: string | null) {
  const changes = await operator.backOffice.changesSince(cursor, BATCH_SIZE);
  // Otherwise the sync would ask for that change for ever.
  if (changes.at(-1)?.cursor === cursor) {
    throw new Error('changesSince must leave out the change that its cursor names.');
  }
  return changes.slice(0, BATCH_SIZE);
}

/** The records and the cursor commit together, so a crash neither skips nor repeats a change. */
async function loadRun(context: Context, { kind: kindName, entries, after, through }: Run) {
  const kind = feedKinds.get(kindName);
  const batch = kind && (await validateBatch(context, kind, entries));

  await inLoad(context, async (load) => {
    // Another process got here first, and may have loaded later changes that these would undo.
    if ((await storedCursor(load.tx)) !== after) return;

    const { skipped, rejections } = batch
      ? await storeBatch(load, kind, batch)
      : {
          skipped: 0,
          rejections: entries.map((entry) => ({ ...entry, reason: 'not a known kind' })),
        };
    await setAside(load, { source: 'billing', kindName, kind }, rejections);
    await load.tx.updateTable('feedState').set({ cursor: through }).execute();

    if (rejections.length > 0) {
      context.log.warn({ kind: kindName, count: rejections.length }, 'billing records rejected');
    }
    if (skipped > 0) {
      context.log.info({ kind: kindName, count: skipped }, 'billing records skipped');
    }
  });
}

async function storedCursor(db: Db): Promise<string | null> {
  const { cursor } = await db.selectFrom('feedState').select('cursor').executeTakeFirstOrThrow();
  return cursor;
}

function toRuns(start: string | null, changes: BillingChange[]): Run[] {
  const runs: Run[] = [];
  for (const { kind, cursor, record } of changes) {
    let run = runs.at(-1);
    if (run?.kind !== kind) {
      run = { kind, entries: [], after: run?.through ?? start, through: cursor };
      runs.push(run);
    }
    run.entries.push({ position: cursor, record });
    run.through = cursor;
  }
  return runs;
}
