import { billingId } from '@telecom/contract/schema';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { found } from '../../http/refusal.ts';
import { date } from '../feed/fields.ts';

export function listPromotions(context: Context, { caller, query }: Request<'listPromotions'>) {
  return readPage(validPromotions(context, caller), query, {
    table: 'promotions',
    by: { validUntil: date, id: billingId },
    direction: 'asc',
  });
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
