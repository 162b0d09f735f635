// Judging takes time in proportion to the fleet, so a sweep judges the large ones ahead.
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
import { tuneForAnalysis } from '../../db/analysis.ts';
import { lock, type Db, type Tx } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { judgeFleet, type Finding } from './findings.ts';

export const MOST_SIMS_JUDGED_AT_A_READ = 1000;

/** What the sweep last found. A fleet that it has never judged is judged now. */
export async function findingsOf(db: Db, companyId: string, today: string) {
  const isJudged = await db
    .selectFrom('judgedFleets')
    .where('companyId', '=', companyId)
    .selectAll()
    .executeTakeFirst();
  return sql<Finding & { isKept: boolean }>`(
    select *, (line_id, kind, option_id) in (
      select line_id, kind, option_id from saving_choices where company_id = ${companyId} and is_kept
    ) as is_kept
    from ${isJudged ? storedFindings(companyId) : judgeFleet(companyId, today)} as found
  )`.as('finding');
}

export const judgeLargeFleets: Sweep = {
  name: 'judge-large-fleets',
  every: 'hour',
  async run({ db, clock }) {
    const { rows: fleets } = await sql<{ companyId: string }>`
      select company_id from line_counts
      where kind = 'mobile' and status = 'active' and lines > ${MOST_SIMS_JUDGED_AT_A_READ}
      union
      table judged_fleets
    `.execute(db);
    for (const { companyId } of fleets) {
      await db.transaction().execute((tx) => storeFindings(tx, companyId, todayInRome(clock)));
    }
  },
};

const storedFindings = (companyId: string) => sql<Finding>`(
  select line_id, kind, option_id, cheaper_offer_id, yearly_cents
  from stored_findings
  where company_id = ${companyId}
)`;

/** It writes only what differs, so it never brings back a finding that a load has just ended. */
async function storeFindings(tx: Tx, companyId: string, today: string) {
  await lock(tx, judgeLargeFleets.name);
  await tuneForAnalysis(tx);
  await sql`
    with fresh as ${judgeFleet(companyId, today)}, stored as ${storedFindings(companyId)},
    ended as (
      delete from stored_findings
      where (line_id, kind, option_id, company_id) in (
        select line_id, kind, option_id, ${companyId} from stored
        except
        select line_id, kind, option_id, ${companyId} from fresh
      )
    ), marked as (
      insert into judged_fleets values (${companyId}) on conflict do nothing
    )
    insert into stored_findings
    select ${companyId}, * from (table fresh except table stored) as changed
    on conflict (line_id, kind, option_id, company_id) do update
      set (cheaper_offer_id, yearly_cents) = (excluded.cheaper_offer_id, excluded.yearly_cents)
  `.execute(tx);
}
