import { billingId } from '@telecom/contract/schema';
import { sql, type InferResult } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { stepsOf, type Reached } from './progress.ts';

const sortKey = z.tuple([z.iso.datetime().pipe(z.coerce.date()), billingId]);

export async function listFixedLineRequests(
  { db }: Context,
  { caller, query }: Request<'listFixedLineRequests'>,
) {
  let requests = companyRequests(db, caller)
    .where('isOpen', '=', query.state === 'open')
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);
  if (query.cursor) {
    const [updatedAt, id] = readCursor(query.cursor, sortKey);
    requests = requests.where(sql<boolean>`(updated_at, id) < (${updatedAt}, ${id})`);
  }
  const rows = (await requests.execute()).map(withSteps);
  return toPage(rows, query.limit, ({ updatedAt, id }) => [updatedAt, id]);
}

export async function getFixedLineRequest(
  { db }: Context,
  { caller, params }: Request<'getFixedLineRequest'>,
) {
  const request = companyRequests(db, caller).where('id', '=', params.requestId);
  return withSteps(found(await request.executeTakeFirst()));
}

function companyRequests(db: Db, { companyId }: Caller) {
  const reached = sql<Reached>`(
    select json_object_agg(step, reached_at) from fixed_line_steps
    where request_id = fixed_line_requests.id
  )`;
  return db
    .selectFrom('fixedLineRequests')
    .where('companyId', '=', companyId)
    .select(['id', 'address', 'step', 'scheduledFor', 'updatedAt', reached.as('reached')]);
}

type Stored = InferResult<ReturnType<typeof companyRequests>>[number];

function withSteps({ reached, ...request }: Stored) {
  return { ...request, steps: stepsOf(request.step, reached) };
}
