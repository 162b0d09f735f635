// Billing states a line's credit in two places: the line's record, and its decision on a top-up.
// A hold keeps the right figure from the moment a top-up is paid until the record has caught up.
import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';

const pendingCredits = sql`
  orders
  where orders.line_id = credit_holds.line_id and orders.status = 'pending' and orders.type = 'credit'
`;

/**
 * For a query on `lines`: billing's credit, plus the paid top-ups that it does not yet include.
 * Only a prepaid SIM has any.
 */
export const creditShown = sql<number | null>`
  case when lines.sim_type = 'prepaidBusiness' then coalesce(
    (
      select credit_holds.credit_cents + (select coalesce(sum(amount_cents), 0) from ${pendingCredits})
      from credit_holds
      where credit_holds.line_id = lines.id
    ),
    lines.credit_cents
  ) end
`;

/** While a credit is pending, nothing tells whether a line's record includes it. */
export async function holdCredit(tx: Tx, lineId: string): Promise<void> {
  // The update changes nothing. Its lock keeps a load from releasing the hold meanwhile.
  await sql`
    insert into credit_holds (line_id, credit_cents, as_of)
    select id, coalesce(credit_cents, 0), credit_as_of from lines where id = ${lineId}
    on conflict (line_id) do update set as_of = credit_holds.as_of
  `.execute(tx);
}

/** Takes each line's new credit from the decisions in `staged`, which are all first decisions. */
export async function applyStagedCredits(tx: Tx): Promise<void> {
  await sql`
    with credited as (
      select
        orders.line_id,
        array_agg(staged.credit_cents order by orders.decided_at desc, ordinal desc) as figures,
        max(orders.decided_at) as as_of,
        bool_and(staged.decided_at is not null) as is_dated
      from staged join orders using (id)
      where orders.type = 'credit' and orders.status = 'done'
      group by orders.line_id
    ), latest as (
      select
        line_id,
        case
          when is_dated and credited.as_of < held.as_of then held.credit_cents else figures[1]
        end as cents,
        case when is_dated then greatest(credited.as_of, held.as_of) end as as_of,
        held.overtaken_cents || held.credit_cents || lines.credit_cents || figures as seen
      from credited
      join credit_holds as held using (line_id)
      join lines on lines.id = line_id
    )
    update credit_holds
    set credit_cents = latest.cents,
      as_of = latest.as_of,
      overtaken_cents = array(select distinct figure from unnest(seen) as figure where figure <> cents)
    from latest
    where credit_holds.line_id = latest.line_id
  `.execute(tx);

  await releaseHolds(
    tx,
    sql`(select lines.* from staged join orders using (id) join lines on lines.id = orders.line_id)`,
  );
}

/** Whether `record` is newer than the hold: by its time or, without one, by having a new figure. */
export const recordIsNewer = sql<boolean>`coalesce(
  record.credit_as_of > credit_holds.as_of,
  record.credit_cents <> all(credit_holds.overtaken_cents)
)`;

/** Gives the credit back to each of these line records that has caught up with its top-ups. */
export async function releaseHolds(tx: Tx, records = sql`staged`): Promise<void> {
  // Locking first lets the next statement see the order of a top-up that was just committing.
  const { rows } = await sql<{ lineId: string }>`
    select line_id from credit_holds
    join ${records} as record on record.id = credit_holds.line_id
    where ${recordIsNewer}
    for update of credit_holds
  `.execute(tx);
  if (rows.length === 0) return;

  await sql`
    delete from credit_holds
    where line_id = any(${rows.map((row) => row.lineId)})
      and not exists (select from ${pendingCredits})
  `.execute(tx);
}
