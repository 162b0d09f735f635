import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import type { Role } from '@telecom/contract/route';
import { sql, type Expression } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import { prepare, type Arg } from '../../db/prepare.ts';
import type { Allowances } from '../../db/tables/billing-mirror.ts';
import type { OneTripRequest } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';
import { liveSession, sessionUser } from '../accounts/sessions.ts';
import { holdsTheLine } from '../holders/holder-of.ts';
import { planOn } from '../offers/plan.ts';
import { creditShown } from '../orders/credit.ts';
import { visibleLines } from './scope.ts';

/** Every opening of the app asks for this, so the session and the line are read in one trip. */
export async function getLine(
  context: Context,
  { sessionId, admit, params }: OneTripRequest<'getLine'>,
) {
  const { clock } = context;
  const args = { sessionId, lineId: params.lineId, now: clock.now(), today: todayInRome(clock) };
  const result = await readLineSummary(context, args);
  admit(result?.role);
  return found(result?.line);
}

export const readLineSummary = prepare(
  'line-summary',
  (db, arg: Arg<{ sessionId: string; lineId: string; now: Date; today: string }>) =>
    liveSession(db, arg('sessionId'), arg('now')).select(
      sql<{ role: Role; line: LineSummary | null }>`json_build_object(
        'role', users.role,
        'line', ${summary(db, arg('lineId'), sql`${arg('today')}::date`)}
      )`.as('result'),
    ),
);

function summary(db: Db, lineId: Expression<string>, today: Expression<string>) {
  const cycleStartsOn = sql<string>`cycle_start_on(lines.cycle_start, ${today})`;
  return visibleLines(db, sessionUser)
    .where('lines.id', '=', lineId)
    .innerJoin('offers', 'offers.id', 'lines.offerId')
    .leftJoin('lineHolders', (join) => join.on(holdsTheLine))
    .crossJoinLateral(planOn(today))
    .leftJoin('cycleUsage', (join) =>
      join
        .onRef('cycleUsage.lineId', '=', 'lines.id')
        .on('cycleUsage.startsOn', '=', cycleStartsOn),
    )
    .select(
      sql`json_build_object(
        'id', lines.id,
        'number', lines.number,
        'kind', lines.kind,
        'simType', lines.sim_type,
        'status', lines.status,
        'offerName', offers.name,
        'holderName', line_holders.holder_name,
        'costCentre', line_holders.cost_centre,
        'creditCents', ${creditShown},
        'monthlyFeeCents', plan.monthly_fee_cents,
        'today', ${today},
        'cycleStartsOn', ${cycleStartsOn},
        'renewsOn', cycle_start_on(lines.cycle_start, ${today}, 1),
        'usage', json_build_object(
          'data', ${usedOfTotal('dataMb')},
          'roamingData', ${usedOfTotal('roamingDataMb')},
          'minutes', ${usedOfTotal('minutes')},
          'sms', ${usedOfTotal('sms')}
        ),
        'lastUsageOn', cycle_usage.last_usage_on,
        'syncedAt', (select synced_at from feed_state)
      )`.as('line'),
    );
}

function usedOfTotal(allowance: keyof Allowances) {
  return sql`json_build_object(
    'used', coalesce(${sql.ref(`cycleUsage.${allowance}`)}, 0),
    'total', ${sql.ref(`plan.${allowance}`)}
  )`;
}
