import { billingId } from '@telecom/contract/schema';
import { sql, type InferResult } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { instant, readPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { stepsOf, type Reached } from './progress.ts';

export async function listFixedLineRequests(
  { db }: Context,
  { caller, query }: Request<'listFixedLineRequests'>,
) {
  const requests = companyRequests(db, caller).where('isOpen', '=', query.state === 'open');
  const page = await readPage(requests, query, {
    table: 'fixedLineRequests',
    by: { updatedAt: instant, id: billingId },
    direction: 'desc',
  });
  return { ...page, items: page.items.map(withSteps) };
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
