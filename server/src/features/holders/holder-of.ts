// A line can move between companies, and each sees only the names that it gave.
import { sql, type Expression } from 'kysely';

type Value = string | Expression<string | null>;

/** Joins `lineHolders` to `lines`. */
export const holdsTheLine = sql<boolean>`
  (line_holders.line_id, line_holders.company_id) = (lines.id, lines.company_id)
`;

export function holderNameOf(lineId: Value, companyId: Value) {
  return sql<string | null>`(
    select holder.holder_name from line_holders as holder
    where holder.line_id = ${lineId} and holder.company_id = ${companyId}
  )`;
}

/** A line's cost centre at the end of `day`. Its first one also covers the days before. */
export function costCentreOn(lineId: Value, day: Value, companyId: Value) {
  return sql<string | null>`(
    select given.cost_centre from line_cost_centres as given
    where given.line_id = ${lineId} and given.company_id = ${companyId}
      and given.since <= (${day})::date
    order by given.since desc
    limit 1
  )`;
}
