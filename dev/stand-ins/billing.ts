import type { BillingChange } from '@telecom/server/operator/billing-feed';
import type { Pool, PoolClient } from 'pg';

import type { Store } from './store.ts';

/** Stands in for the billing system's feed: a log of records, in the order they were published. */
export async function createBilling({ pool }: Store) {
  await pool.query(`
    create table if not exists stand_in.billing_changes (
      position bigint generated always as identity primary key,
      kind text not null,
      record bytea not null
    )
  `);

  return {
    async publish(kind: string, records: readonly unknown[], via: Pool | PoolClient = pool) {
      // The lock makes positions commit in order, as the feed promises.
      await via.query(
        `with turn as materialized (select pg_advisory_xact_lock(hashtext('billing_changes')))
         insert into stand_in.billing_changes (kind, record)
         select $1, convert_to(record::text, 'utf8') from turn, json_array_elements($2) as record`,
        [kind, JSON.stringify(records)],
      );
    },

    async changesSince(cursor: string | null, limit: number): Promise<BillingChange[]> {
      const { rows } = await pool.query<BillingChange>(
        `select position::text as cursor, kind, convert_from(record, 'utf8')::json as record
         from stand_in.billing_changes where position > $1 order by position limit $2`,
        [cursor ?? 0, limit],
      );
      return rows;
    },
  };
}
