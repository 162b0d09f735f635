import { lineOutcomes } from '@telecom/contract/features/bulk-changes/rules';
import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { holderNameOf } from '../holders/holder-of.ts';

function ownBulkChange(db: Db, { companyId }: Caller, id: string) {
  return db
    .selectFrom('bulkChanges')
    .where('bulkChanges.id', '=', id)
    .where('companyId', '=', companyId)
    .select('bulkChanges.id');
}

export async function readBulkChange(db: Db, caller: Caller, id: string) {
  const { pending, done, rejected, skipped, ...change } = found(
    await ownBulkChange(db, caller, id)
      .innerJoin('options', 'options.id', 'optionId')
      .innerJoin('bulkCounts', 'bulkChangeId', 'bulkChanges.id')
      .select(['type', 'options.name as optionName', 'endsOn', 'bulkChanges.feeCents', 'createdAt'])
      .select(lineOutcomes)
      .executeTakeFirst(),
  );
  return { ...change, counts: { pending, done, rejected, skipped } };
}

export async function listBulkChangeLines(
  { db }: Context,
  { caller, params, query }: Request<'listBulkChangeLines'>,
) {
  const { id } = found(await ownBulkChange(db, caller, params.bulkChangeId).executeTakeFirst());
  const byNumber = sql`number, line_id`;

  let firstOfOutcome = db
    .selectFrom('bulkOutcomes')
    .where('bulkChangeId', '=', id)
    .where(sql<boolean>`outcome = wanted`)
    .selectAll()
    .orderBy(byNumber)
    .limit(query.limit + 1);
  if (query.cursor) {
    const last = readCursor(query.cursor, z.tuple([billingId, billingId]));
    firstOfOutcome = firstOfOutcome.where(sql<boolean>`(${byNumber}) > (${sql.join(last)})`);
  }

  const outcomes = query.outcome ? [query.outcome] : lineOutcomes;
  const lines = await db
    .selectFrom(sql<object>`unnest(${outcomes}::text[])`.as('wanted'))
    .crossJoinLateral(firstOfOutcome.as('line'))
    .select(['lineId as id', 'number', 'outcome', 'obstacle', 'reason'])
    .select(holderNameOf(sql.ref('line.lineId'), caller.companyId).as('holderName'))
    .orderBy(byNumber)
    .limit(query.limit + 1)
    .execute();
  return toPage(lines, query.limit, (line) => [line.number, line.id]);
}
