import { hash } from 'node:crypto';

import { sql } from 'kysely';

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

  const { rows } = await sql<{ lines: number }>`
    with stored as (
      insert into bulk_change_lines (bulk_change_id, number, line_id, obstacle)
      select ${id}, number, id, obstacle from ${judged} as judged
      returning obstacle
    )
    select count(*) as lines from stored where obstacle is null
  `.execute(tx);

  const { lines } = rows[0]!;
  if (agreed && (agreed.lines !== lines || agreed.totalCents !== lines * feeCents)) {
    throw new Refusal('previewOutdated');
  }
  if (lines === 0) throw new Refusal('noLineQualifies');

  const ids = sql<string[]>`array(
    select line_id from bulk_change_lines where bulk_change_id = ${id} and obstacle is null
  )`;
  const terms = { type, targetId: optionId, endsOn, requestedBy, bulkChangeId: id };
  await placeOrders(context, tx, { ids, companyId }, terms);
  return id;
}

/** Without `agreed`: once the first try has ordered, a fresh preview shows other figures. */
function hashOf({ selection, type, optionId, endsOn }: Creation['body']): string {
  return hash('sha256', JSON.stringify([selection, type, optionId, endsOn]));
}
