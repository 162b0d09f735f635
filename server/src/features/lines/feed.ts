import { lineKinds, lineStatuses, simTypes } from '@telecom/contract/features/lines/rules';
import { billingId, phoneNumber } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Tx } from '../../db/database.ts';
import { followStagedLines } from '../accounts/follow-lines.ts';
import { date, oneOf, optional, signedCents } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
import { moment } from '../feed/moment.ts';
import { releaseHolds } from '../orders/credit.ts';
import { recountCycles } from '../usage/totals.ts';
import { trackStagedNumbers } from './numbers.ts';

export const lines = defineKind({
  table: 'lines',
  key: ['id'],
  record: z
    .object({
      id: billingId,
      companyId: billingId,
      kind: oneOf(lineKinds),
      number: phoneNumber,
      numberSince: optional(date),
      simType: optional(oneOf(simTypes)),
      status: oneOf(lineStatuses),
      offerId: billingId,
      creditCents: optional(signedCents),
      creditAsOf: optional(moment),
      cycleStart: date,
    })
    .refine((line) => line.kind === 'fixed' || line.simType !== null, {
      path: ['simType'],
      error: 'is needed on a mobile line',
    }),
  checks: [known('companyId', 'companies'), known('offerId', 'offers')],
  async store({ tx, replaceByKey }) {
    const rescheduled = await linesWithNewCycleDay(tx);
    await keepNewestCredit(tx);
    const changed = await replaceByKey();
    await releaseHolds(tx);
    await trackStagedNumbers(tx);
    await followStagedLines(tx);
    await recountCycles(tx, rescheduled);
    return changed;
  },
});

async function linesWithNewCycleDay(tx: Tx): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select distinct id from staged join lines using (id)
    where date_part('day', staged.cycle_start) <> date_part('day', lines.cycle_start)
  `.execute(tx);
  return rows.map((row) => row.id);
}

/** A record that dates its credit never replaces a credit of a later date. */
async function keepNewestCredit(tx: Tx): Promise<void> {
  await sql`
    with dated as (
      select id, credit_cents, credit_as_of from staged where credit_as_of is not null
    ), newest as (
      select distinct on (id) *
      from (
        table dated
        union all
        select id, credit_cents, credit_as_of from lines where id in (select id from dated)
      ) as stated
      order by id, credit_as_of desc nulls last
    )
    update staged set credit_cents = newest.credit_cents, credit_as_of = newest.credit_as_of
    from newest
    where staged.id = newest.id and staged.credit_as_of < newest.credit_as_of
  `.execute(tx);
}
