import { lineKinds, lineStatuses, simTypes } from '@telecom/contract/features/lines/rules';
import { billingId, phoneNumber } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { todayInRome } from '../../clock.ts';
import type { Tx } from '../../db/database.ts';
import { followStagedLines } from '../accounts/follow-lines.ts';
import { liftBlocksOfActiveLines } from '../custody/lift-blocks.ts';
import { date, oneOf, optional, signedCents } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
import { moment } from '../feed/moment.ts';
import { releaseHolds } from '../orders/credit.ts';
import { recountCycles } from '../usage/totals.ts';
import { numbersBeingLeft, trackStagedNumbers } from './numbers.ts';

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
      statusAsOf: optional(moment),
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
  async store({ tx, clock, replaceByKey }) {
    // First, while each record still has its own date.
    await liftBlocksOfActiveLines(tx, clock.now());
    const rescheduled = await linesWithNewCycleDay(tx);
    const leftNumbers = await numbersBeingLeft(tx);
    await keepNewest(tx, 'status', 'statusAsOf');
    await keepNewest(tx, 'creditCents', 'creditAsOf');
    await noteNewCompanies(tx, todayInRome(clock));
    const changed = await replaceByKey();
    await releaseHolds(tx);
    const regrouped = await trackStagedNumbers(tx, leftNumbers);
    await followStagedLines(tx, clock.now());
    await recountCycles(tx, [...rescheduled, ...regrouped]);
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

async function noteNewCompanies(tx: Tx, today: string): Promise<void> {
  await sql`
    update lines set company_since = ${today}
    from (select distinct on (id) id, company_id from staged order by id, ordinal desc) as latest
    where lines.id = latest.id and lines.company_id <> latest.company_id
  `.execute(tx);
}

/** A record that dates this field never replaces a value of a later date. */
async function keepNewest(tx: Tx, field: string, dateField: string): Promise<void> {
  const [value, asOf] = [sql.ref(field), sql.ref(dateField)];
  await sql`
    with dated (id, value, as_of) as (
      select id, ${value}, ${asOf} from staged where ${asOf} is not null
    ), newest as (
      select distinct on (id) *
      from (
        table dated
        union all
        select id, ${value}, ${asOf} from lines where id in (select id from dated)
      ) as stated
      order by id, as_of desc nulls last
    )
    update staged set ${value} = newest.value, ${asOf} = newest.as_of
    from newest
    where staged.id = newest.id and ${asOf} < newest.as_of
  `.execute(tx);
}
