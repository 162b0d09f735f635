import { sql } from 'kysely';

import type { Db, Tx } from './database.ts';

/** For reads over a whole fleet. They see one snapshot, so their sums agree while a feed loads. */
export function inAnalysis<Result>(db: Db, read: (tx: Tx) => Promise<Result>): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (tx) => {
      await tuneForAnalysis(tx);
      return read(tx);
    });
}

/** These statements group best in memory. */
export async function tuneForAnalysis(tx: Tx): Promise<void> {
  await sql`set local work_mem = '64MB'`.execute(tx);
}
