import { hash } from 'node:crypto';

import { sql, type Expression } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { lock, type Tx } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { placeOrders } from '../orders/place-order.ts';
import { judgeLines } from './judge-lines.ts';
import { readBulkChange } from './progress.ts';

type Creation = Request<'createBulkChange'>;

export async function createBulkChange(context: Context, request: Creation) {
  const { caller } = request;
  const id = await context.db.transaction().execute(async (tx) => {
    // A retry waits here for the first try, and then finds what that has stored.
    await lock(tx, `bulk change ${caller.companyId}`);
    return (await findEarlierTry(tx, request)) ?? (await store(context, tx, request));
  });
  return readBulkChange(context.db, caller, id);
}

async function findEarlierTry(tx: Tx, { caller, headers, body }: Creation) {
  const earlier = await tx
    .selectFrom('bulkChanges')
    .where('companyId', '=', caller.companyId)
    .where('idempotencyKey', '=', headers['idempotency-key'])
    .select(['id', 'requestHash'])
    .executeTakeFirst();
  if (earlier && earlier.requestHash !== hashOf(body)) throw new Refusal('bulkChangeKeyReused');
  return earlier?.id;
}

async function store(context: Context, tx: Tx, { caller, headers, body }: Creation) {
  const { companyId, userId: requestedBy } = caller;
  const { type, optionId, endsOn, agreed } = body;
  const { feeCents, judged } = await judgeLines(tx, caller, body, todayInRome(context.clock));

  const { id } = await tx
    .insertInto('bulkChanges')
    .values({
      companyId,
      type,
      optionId,
      endsOn,
      feeCents,
      requestedBy,
      idempotencyKey: headers['idempotency-key'],
      requestHash: hashOf(body),
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const { lines, selected } = await storeLines(tx, id, judged);
  if (agreed && (agreed.lines !== lines || agreed.totalCents !== lines * feeCents)) {
    throw new Refusal('previewOutdated');
  }
  if (lines === 0) throw new Refusal('noLineQualifies');

  const ids = sql<string[]>`array(
    select line_id from bulk_outcomes where bulk_change_id = ${id} and outcome = 'pending'
  )`;
  const terms = { type, targetId: optionId, endsOn, requestedBy, bulkChangeId: id };
  const pending = (await placeOrders(context, tx, { ids, companyId }, terms)).newIds.length;
  if (pending < lines) await skipOvertakenLines(tx, id);

  const counts = { bulkChangeId: id, pending, skipped: selected - pending };
  await tx.insertInto('bulkCounts').values(counts).execute();
  return id;
}

/** Counts the lines that qualify, and all that were selected. */
async function storeLines(tx: Tx, id: string, judged: Expression<unknown>) {
  const { rows } = await sql<{ lines: number; selected: number }>`
    with judged as materialized ${judged}, stored as (
      insert into bulk_outcomes (bulk_change_id, line_id, number, obstacle, outcome)
      select ${id}, id, number, obstacle, case when obstacle is null then 'pending' else 'skipped' end
      from judged
      returning obstacle
    )
    select count(*) filter (where obstacle is null) as lines, count(*) as selected from stored
  `.execute(tx);
  return rows[0]!;
}

/** A line that qualified is left without an order if another was placed at that very moment. */
async function skipOvertakenLines(tx: Tx, id: string) {
  await sql`
    update bulk_outcomes set outcome = 'skipped', obstacle = 'otherOrderPending'
    where (bulk_change_id, line_id) in (
      select bulk_change_id, line_id from bulk_outcomes
      where bulk_change_id = ${id} and outcome = 'pending'
      except
      select bulk_change_id, line_id from orders where bulk_change_id = ${id}
    )
  `.execute(tx);
}

/** Without `agreed`: once the first try has ordered, a fresh preview shows other figures. */
function hashOf({ selection, type, optionId, endsOn }: Creation['body']): string {
  return hash('sha256', JSON.stringify([selection, type, optionId, endsOn]));
}
