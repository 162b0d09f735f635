import { LONGEST_LABEL } from '@telecom/contract/features/holders/rules';
import { text } from '@telecom/contract/schema';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';

export async function listCostCentres(
  { db }: Context,
  { caller, query: { q, cursor, limit } }: Request<'listCostCentres'>,
) {
  let centres = db
    .selectFrom('costCentreCounts')
    .select(['name', 'lines'])
    .where('companyId', '=', caller.companyId)
    .where('lines', '>', 0)
    .where(sql<boolean>`strpos(plain_words(name), plain_words(${q})) > 0`)
    .orderBy(sql`plain_words(name)`)
    .orderBy('name')
    .limit(limit + 1);

  if (cursor) {
    const last = readCursor(cursor, text(LONGEST_LABEL));
    centres = centres.where(
      sql<boolean>`(plain_words(name), name) > (plain_words(${last}), ${last})`,
    );
  }
  return toPage(await centres.execute(), limit, ({ name }) => name);
}
