import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { date } from '../feed/fields.ts';

const sortKey = z.tuple([date, billingId]);

export async function listPromotions(
  context: Context,
  { caller, query }: Request<'listPromotions'>,
) {
  let promotions = validPromotions(context, caller)
    .orderBy('validUntil')
    .orderBy('id')
    .limit(query.limit + 1);
  if (query.cursor) {
    const [validUntil, id] = readCursor(query.cursor, sortKey);
    promotions = promotions.where(sql<boolean>`(valid_until, id) > (${validUntil}, ${id})`);
  }
  return toPage(await promotions.execute(), query.limit, ({ validUntil, id }) => [validUntil, id]);
}

export async function getPromotion(context: Context, { caller, params }: Request<'getPromotion'>) {
  return found(
    await validPromotions(context, caller).where('id', '=', params.promotionId).executeTakeFirst(),
  );
}

function validPromotions({ db, clock }: Context, { companyId }: Caller) {
  return db
    .selectFrom('promotions')
    .where((eb) => eb('companyId', '=', companyId).or('companyId', 'is', null))
    .where('validUntil', '>=', todayInRome(clock))
    .select(['id', 'title', 'body', 'validUntil'])
    .select(sql<boolean>`company_id is not null`.as('isReserved'));
}
