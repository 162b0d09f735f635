import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';

/** Fails the top-ups whose credit the decisions in `staged` reject. The sweep then refunds them. */
export async function failStagedRejections(tx: Tx): Promise<void> {
  await sql`
    update top_ups set status = 'failed', failure_reason = 'creditRejected'
    from staged join orders using (id)
    where orders.type = 'credit' and orders.status = 'rejected' and top_ups.id = orders.target_id
  `.execute(tx);
}
