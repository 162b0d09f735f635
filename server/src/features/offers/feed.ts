import { simTypes } from '@telecom/contract/features/lines/rules';
import { billingId, text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { allowance, date, name, oneOf, optional, quantity } from '../feed/fields.ts';
import { defineKind, known, type Storing } from '../feed/kind.ts';

export const offers = defineKind({
  table: 'offers',
  key: ['id'],
  record: z.object({
    id: billingId,
    name,
    monthlyFeeCents: quantity,
    dataMb: allowance,
    roamingDataMb: allowance.default(0),
    minutes: allowance,
    sms: allowance,
    eligibleSimTypes: z.array(oneOf(simTypes)),
  }),
  store: storeAndRelist,
});

/**
 * The directory sorts lines by their offer's name. It follows a new name in turns, since one
 * statement for a popular offer would pass the database's time limit.
 */
async function storeAndRelist({ tx, replaceByKey }: Storing): Promise<number> {
  const { rows: turns } = await sql<{ lineIds: string[] }>`
    select array_agg(id) as line_ids
    from (
      select id, row_number() over (order by company_id) / 10000 as turn
      from lines
      where offer_id in (select id from staged join offers using (id) where staged.name <> offers.name)
    ) as renamed
    group by turn
    order by turn
  `.execute(tx);
  const changed = await replaceByKey();
  for (const { lineIds } of turns) await sql`select refresh_line_directory(${lineIds})`.execute(tx);
  return changed;
}

export const options = defineKind({
  table: 'options',
  key: ['id'],
  record: z.object({
    id: billingId,
    name,
    description: text(2000).default(''),
    feeCents: quantity,
    dataMb: allowance.default(0),
    roamingDataMb: allowance.default(0),
    minutes: allowance.default(0),
    sms: allowance.default(0),
  }),
});

export const lineOptions = defineKind({
  table: 'lineOptions',
  key: ['lineId', 'optionId'],
  record: z.object({
    lineId: billingId,
    optionId: billingId,
    activeFrom: date,
    activeUntil: optional(date),
  }),
  checks: [known('lineId', 'lines'), known('optionId', 'options')],
});
