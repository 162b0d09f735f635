import { savingKinds } from '@telecom/contract/features/savings/rules';
import type { Saving, WhichSaving } from '@telecom/contract/features/savings/schemas';
import { billingId, cents, text } from '@telecom/contract/schema';
import { sql } from 'kysely';
import { z } from 'zod';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { inAnalysis } from '../../db/analysis.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { readCursor, toPage } from '../../http/paging.ts';
import { Refusal } from '../../http/refusal.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import type { ScopedLine } from '../lines/require-line.ts';
import { obstacleToAnyOffer, obstacleToAnyOption } from '../offers/eligibility.ts';
import { fullCycles } from './evidence.ts';
import { findingsOf } from './large-fleets.ts';

const sortKey = z.tuple([cents, billingId, z.enum(savingKinds), text(64)]);
const largestFirst = sql`-yearly_cents, finding.line_id, finding.kind, finding.option_id`;

export async function listSavings(context: Context, { caller, query }: Request<'listSavings'>) {
  const after = query.cursor ? readCursor(query.cursor, sortKey) : undefined;
  const savings = await readSavings(context, caller.companyId, (all) => {
    let page = all.where('isKept', '=', query.show === 'kept');
    if (query.kind) page = page.where('kind', '=', query.kind);
    if (after) page = page.where(sql<boolean>`(${largestFirst}) > (${sql.join(after)})`);
    return page.orderBy(largestFirst).limit(query.limit + 1);
  });
  return toPage(savings, query.limit, (last) => [
    -last.yearlyCents,
    last.lineId,
    last.kind,
    last.optionId,
  ]);
}

export async function requireSaving(
  context: Context,
  line: ScopedLine,
  { kind, optionId = '' }: WhichSaving,
) {
  const [saving] = await readSavings(context, line.companyId, (all) =>
    all.where((eb) => eb.and({ lineId: line.id, kind, optionId })),
  );
  if (!saving) throw new Refusal('savingGone');
  return saving;
}

const selectFindings = (db: Db, findings: Awaited<ReturnType<typeof findingsOf>>) =>
  db.selectFrom(findings).selectAll();
type Findings = ReturnType<typeof selectFindings>;

/** Gathers the evidence only for the findings that `choose` lets through. */
function readSavings(context: Context, companyId: string, choose: (all: Findings) => Findings) {
  const today = todayInRome(context.clock);
  return inAnalysis(context.db, async (tx) => {
    const all = selectFindings(tx, await findingsOf(tx, companyId, today));
    const findings = await tx
      .selectFrom(choose(all).as('finding'))
      .innerJoin('lines', 'lines.id', 'finding.lineId')
      .where('lines.companyId', '=', companyId)
      .selectAll('finding')
      .select(['lines.number', 'lines.offerId', usageByCycle(today).as('cycles')])
      .select(holderNameOf(sql.ref('lines.id'), companyId).as('holderName'))
      .select([canOrder.as('canOrder'), isOrdered.as('isOrdered'), askedAt.as('askedAt')])
      .orderBy(largestFirst)
      .execute();
    const offers = await tx.selectFrom('offers').selectAll().execute();
    const options = await tx.selectFrom('options').selectAll().execute();

    return findings.map((finding) => ({
      ...finding,
      id: [finding.kind, finding.lineId, finding.optionId].join('/'),
      offer: offers.find(({ id }) => id === finding.offerId)!,
      cheaperOffer: offers.find(({ id }) => id === finding.cheaperOfferId) ?? null,
      option: options.find(({ id }) => id === finding.optionId) ?? null,
    }));
  });
}

/** No order closes a line. */
const canOrder = sql<boolean>`
  case finding.kind
    when 'idleLine' then false
    when 'unusedOption' then ${obstacleToAnyOption('manager')} is null
    when 'cheaperOffer' then ${obstacleToAnyOffer} is null
  end
`;

const isOrdered = sql<boolean>`exists (
  select from orders
  where orders.line_id = lines.id and orders.status = 'pending' and case finding.kind
    when 'unusedOption' then type = 'removeOption' and target_id = finding.option_id
    when 'cheaperOffer' then type = 'changeOffer'
  end
)`;

const askedAt = sql<Date | null>`(
  select asked_at from saving_choices
  where (company_id, line_id, kind, option_id)
    = (lines.company_id, lines.id, finding.kind, finding.option_id)
)`;

function usageByCycle(today: string) {
  return sql<Saving['cycles']>`(
    select json_agg(
      json_build_object('startsOn', starts_on, 'endsOn', ends_on, 'usage', (
        select json_build_object(
          'dataMb', data_mb, 'roamingDataMb', roaming_data_mb, 'minutes', minutes, 'sms', sms
        )
        from cycle_usage
        where line_id = lines.id and starts_on = cycle.starts_on
      ))
      order by starts_on
    )
    from ${fullCycles(sql`${today}::date`)} as cycle
  )`;
}
