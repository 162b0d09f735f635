import { lineKinds, lineStatuses, simTypes } from '@telecom/contract/features/lines/rules';
import { billingId, phoneNumber } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Tx } from '../../db/database.ts';
import { followStagedLines } from '../accounts/follow-lines.ts';
import { date, oneOf, optional, signedCents } from '../feed/fields.ts';
import { defineKind, known } from '../feed/kind.ts';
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
      cycleStart: date,
    })
    .refine((line) => line.kind === 'fixed' || line.simType !== null, {
      path: ['simType'],
      error: 'is needed on a mobile line',
    }),
  checks: [known('companyId', 'companies'), known('offerId', 'offers')],
  async store({ tx, replaceByKey }) {
    const rescheduled = await linesWithNewCycleDay(tx);
    const changed = await replaceByKey();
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
