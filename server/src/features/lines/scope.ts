// The one place that says which lines a caller may see.
import { sql, type Expression } from 'kysely';

import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';

/** A caller, or the SQL that finds one within the same statement. */
type Viewer = {
  [Field in 'userId' | 'role' | 'companyId']: Caller[Field] | Expression<Caller[Field]>;
};

/** For `visibleLines`: the first day whose itemised rows the caller may see, or null for all. */
export const historyFrom = sql<string | null>`greatest(history_from, company_since)`.as(
  'historyFrom',
);

/** Managers see their company's lines, and employees those linked to their login. */
export function visibleLines(db: Db, { userId, role, companyId }: Viewer) {
  return db
    .selectFrom('lines')
    .leftJoin('simLinks', (join) =>
      join.onRef('simLinks.lineId', '=', 'lines.id').on('simLinks.userId', '=', userId),
    )
    .where('lines.companyId', '=', companyId)
    .where(sql<boolean>`(${role} = 'manager' or sim_links.user_id is not null)`);
}
