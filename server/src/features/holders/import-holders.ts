import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { runOnThread } from '../../spreadsheets/threads.ts';
import { recordActivity } from '../activity/record.ts';
import { visibleLines } from '../lines/scope.ts';
import { holdsTheLine } from './holder-of.ts';
import type planImport from './plan-import.thread.ts';
import type readImport from './read-import.thread.ts';
import { setHolders } from './set-holders.ts';

export async function importHolders(
  { db, clock, limiter }: Context,
  { caller, query, bytes }: Request<'importHolders'>,
) {
  await limiter.take('spreadsheetsPerUser', caller.userId);
  const { table, refusal } = await runOnThread<typeof readImport>(
    new URL('read-import.thread.ts', import.meta.url).href,
    bytes,
  );
  if (refusal) throw new Refusal(refusal.code, refusal.options);
  const plan = await runOnThread<typeof planImport>(
    new URL('plan-import.thread.ts', import.meta.url).href,
    { ...table, linesJson: await linesAsJson(db, caller, table.numbersJson) },
  );

  if (!query.dryRun && plan.changes.length > 0) {
    await db.transaction().execute(async (tx) => {
      await setHolders(tx, plan.changes, clock.now());
      const entry = { action: 'importHolders', lineCount: plan.changes.length } as const;
      await recordActivity(tx, caller, entry, clock.now());
    });
  }
  return plan.result;
}

/** As text, which the event loop hands on without parsing it. */
async function linesAsJson(db: Db, caller: Caller, numbersJson: string): Promise<string> {
  const { json } = await visibleLines(db, caller)
    .leftJoin('lineHolders', (join) => join.on(holdsTheLine))
    .where('number', '=', sql<string>`any(array(select json_array_elements_text(${numbersJson})))`)
    .select(
      sql<string | null>`json_agg(
        json_build_object('id', id, 'number', number, 'holderName', holder_name, 'costCentre', cost_centre)
        order by status = 'ceased', id desc
      )::text`.as('json'),
    )
    .executeTakeFirstOrThrow();
  return json ?? '[]';
}
