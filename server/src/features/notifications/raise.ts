import { MINUTE_MS } from '@telecom/contract/calendar';
import type { NotificationType } from '@telecom/contract/features/notifications/rules';
import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { announce } from '../../live/hub.ts';

/** How long open apps have to say that they received an alert, before it goes by SMS or e-mail. */
const FORWARD_AFTER_MS = MINUTE_MS;

export const inboxTopic = (userId: string) => `inbox ${userId}`;

export interface Alerts {
  type: NotificationType;
  /** Selects `user_id`, `occasion`, `ref_id` and `facts`. */
  rows: RawBuilder<unknown>;
}

/** The one way into the inbox. A login gets one row for each occasion, however often it is raised. */
export async function raise(tx: Tx, now: Date, { type, rows }: Alerts): Promise<void> {
  const forwardAt = new Date(now.getTime() + FORWARD_AFTER_MS);
  // The order keeps two runs from deadlocking, and the lock skips a login that is being deleted.
  const raised = await sql<{ userId: string }>`
    insert into notifications (user_id, type, occasion, ref_id, facts, created_at, forward_at)
    select alert.user_id, ${type}, occasion, ref_id, facts, ${now}, ${forwardAt}
    from (${rows}) as alert
    join users on users.id = alert.user_id
    where not exists (
      select from notification_settings where user_id = users.id and ${type} = any(muted_types)
    )
    order by alert.user_id, occasion
    for key share of users
    on conflict (user_id, type, occasion) do nothing
    returning user_id
  `.execute(tx);
  await announce(
    tx,
    raised.rows.map(({ userId }) => inboxTopic(userId)),
  );
}

/** Lets the next alert through, for the companies that `companyIds` selects. */
export async function rearm(tx: Tx, type: NotificationType, companyIds: RawBuilder<unknown>) {
  await sql`
    update notifications set occasion = null
    where type = ${type} and occasion is not null and user_id = any(array(
      select id from users where role = 'manager' and company_id in (${companyIds})
    ))
  `.execute(tx);
}

/** Joins each row of `table` to the managers of its company, as `users`. */
export function joinManagersOf(table: string) {
  return sql`join users on users.role = 'manager' and users.company_id = ${sql.ref(`${table}.companyId`)}`;
}
