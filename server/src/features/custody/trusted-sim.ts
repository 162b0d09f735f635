// A code or the network shows who has a SIM in hand, which means nothing if it is a leaver or a thief.
import { sql } from 'kysely';

import type { Clock } from '../../clock.ts';
import type { Db, Tx } from '../../db/database.ts';
import { mobileLineWithNumber } from '../lines/numbers.ts';

/** For a query on `lines`. */
const isSimTrusted = sql<boolean>`(
  not exists (select from hand_overs where line_id = lines.id and given_on is null)
  and not exists (select from sim_blocks where line_id = lines.id and lifted_at is null)
)`;

/** A code is bound to this count, so one sent before a block or a hand-over stays dead after it. */
const custodyChanges = sql<number>`
  (select count(*) from hand_overs where line_id = lines.id)
  + (select count(*) from sim_blocks where line_id = lines.id)
`;

export function trustedLineWithNumber(db: Db, clock: Clock, number: string) {
  return mobileLineWithNumber(db, clock, number)
    .where(isSimTrusted)
    .select(['lines.id', 'lines.companyId', 'lines.cycleStart'])
    .select(custodyChanges.as('custodyChanges'));
}

/**
 * Keeps the line from ceasing, closing or being blocked until the transaction ends. Read it after
 * this: a statement that waited for the lock would not see the block that it waited for.
 */
export async function holdLineWithNumber(tx: Tx, clock: Clock, number: string): Promise<void> {
  await mobileLineWithNumber(tx, clock, number).select('lines.id').forShare('lines').execute();
}
