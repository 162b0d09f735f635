import type { ErrorCode } from '@telecom/contract/errors';
import type { NamedLine } from '@telecom/contract/features/lines/schemas';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { judgeLines } from './judge-lines.ts';

const MOST_LISTED = 200;

export async function previewBulkChange(
  { db, clock }: Context,
  { caller, body }: Request<'previewBulkChange'>,
) {
  const { feeCents, judged } = await judgeLines(db, caller, body, todayInRome(clock));
  const { rows } = await sql<{ obstacle: ErrorCode | null; count: number; lines: NamedLine[] }>`
    with judged as materialized ${judged}
    select obstacle, count, (
      select json_agg(json_build_object(
        'id', id, 'number', number, 'holderName', ${holderNameOf(sql.ref('listed.id'), caller.companyId)}
      ) order by number)
      from (
        select * from judged where obstacle = counted.obstacle order by number limit ${MOST_LISTED}
      ) as listed
    ) as lines
    from (select obstacle, count(*) from judged group by obstacle) as counted
    order by count desc, obstacle
  `.execute(db);

  const lines = rows.find(({ obstacle }) => !obstacle)?.count ?? 0;
  const skipped = rows.flatMap(({ obstacle, ...group }) =>
    obstacle ? [{ ...group, obstacle }] : [],
  );
  return { lines, feeCents, totalCents: lines * feeCents, skipped };
}
