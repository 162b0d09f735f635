import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import type { BillingChange } from '../../operator/billing-feed.ts';
import { feedKinds } from '../feed-kinds.ts';
import { BATCH_SIZE, validateBatch } from './batch.ts';
import { inLoad, storeBatch, type Load } from './load.ts';
import { toRuns, type Run } from './runs.ts';
import { setAside } from './set-aside.ts';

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
      for (const run of toRuns(cursor, changes)) {
        if (!(await loadRun(context, run))) break;
      }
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

/**
 * The records and the cursor commit together, so a crash neither skips nor repeats a change. Gives
 * false if another process got here first: it may have loaded later changes that these would undo.
 */
function loadRun(context: Context, { changes, after, through }: Run): Promise<boolean> {
  const byKind = Map.groupBy(changes, ({ kind }) => kind);
  // An option goes before the usage that it allows, or that usage would raise a false alert.
  const kinds = new Set([...feedKinds.keys().filter((kind) => byKind.has(kind)), ...byKind.keys()]);

  return inLoad(context, async (load) => {
    if ((await storedCursor(load.tx)) !== after) return false;
    for (const kind of kinds) await loadKind(context, load, kind, byKind.get(kind)!);
    await load.tx.updateTable('feedState').set({ cursor: through }).execute();
    return true;
  });
}

async function loadKind({ log }: Context, load: Load, kindName: string, changes: BillingChange[]) {
  const kind = feedKinds.get(kindName);
  const entries = changes.map(({ cursor, record }) => ({ position: cursor, record }));
  const { skipped, rejections } = kind
    ? await storeBatch(load, kind, await validateBatch(load, kind, entries))
    : {
        skipped: 0,
        rejections: entries.map((entry) => ({ ...entry, reason: 'not a known kind' })),
      };
  await setAside(load, { source: 'billing', kindName, kind }, rejections);

  const rejected = rejections.length;
  if (rejected > 0) log.warn({ kind: kindName, count: rejected }, 'billing records rejected');
  if (skipped > 0) log.info({ kind: kindName, count: skipped }, 'billing records skipped');
}

async function storedCursor(db: Db): Promise<string | null> {
  const { cursor } = await db.selectFrom('feedState').select('cursor').executeTakeFirstOrThrow();
  return cursor;
}
