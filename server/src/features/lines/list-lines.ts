import { toE164, withoutSeparators } from '@telecom/contract/phone';
import { text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { visibleLines } from './scope.ts';

const sortKey = z.tuple([text(64), text(64)]);

export async function listLines({ db }: Context, { caller, query }: Request<'listLines'>) {
  let lines = visibleLines(db, caller)
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .select(['lines.id', 'number', 'kind', 'simType', 'status', 'offers.name as offerName'])
    .orderBy('lines.number')
    .orderBy('lines.id')
    .limit(query.limit + 1);

  if (query.q) {
    const fragment = withoutSeparators(query.q).replace(/^0039/, '+39');
    lines = lines.where(
      sql<boolean>`(strpos(lines.number, ${fragment}) > 0 or lines.number = ${toE164(query.q)})`,
    );
  }
  if (query.cursor) {
    const [number, id] = readCursor(query.cursor, sortKey);
    lines = lines.where(sql<boolean>`(lines.number, lines.id) > (${number}, ${id})`);
  }
  return toPage(await lines.execute(), query.limit, (line) => [line.number, line.id]);
}
