// The alerts and the live refreshes that follow from loading each kind of the feed.
import type { Subject } from '@telecom/contract/features/notifications/rules';
import { sql, type RawBuilder } from 'kysely';

import type { Tx } from '../../db/database.ts';
import type { Reaction, Step } from '../feed/reaction.ts';
import { announceLines, announceToHolders, announceToManagers } from './changes.ts';
import {
  raiseInvalidPayments,
  raiseOverdueInvoices,
  raisePoolAlerts,
  raisePromotions,
} from './company-conditions.ts';
import { raiseRoaming, raiseThresholds } from './line-conditions.ts';
import { raiseLostSims } from './lost-sims.ts';
import { raiseActivations, raiseDecisions, raiseFinishedBulkChanges } from './staged-events.ts';

type Ids = RawBuilder<unknown>;

const stagedCompanies = sql`select company_id from staged`;
const stagedLines = sql`select line_id from staged`;
const linesWithUsage = sql`select line_id from changed_usage`;
const linesOfOrders = sql`select line_id from staged join orders using (id)`;
/** Billing may repeat every line to change one. `xmin` is the transaction that wrote a row. */
const changedLines = sql`
  select id from staged join lines using (id) where lines.xmin = pg_current_xact_id()::xid
`;
const promotedCompanies = sql`
  ${stagedCompanies}
  union all
  select id from companies where exists (select from staged where company_id is null)
`;

function check(condition: (tx: Tx, now: Date, ids: Ids) => Promise<void>, ids: Ids): Step {
  return ({ tx, clock }) => condition(tx, clock.now(), ids);
}

function refreshLines(subject: Subject, lineIds: Ids = stagedLines): Step {
  return ({ tx }) => announceLines(tx, subject, lineIds);
}

function refreshManagers(subject: Subject, companyIds: Ids = stagedCompanies): Step {
  return ({ tx }) => announceToManagers(tx, subject, companyIds);
}

/** A smaller allowance can cross a threshold without any new usage. */
function followPlans(lineIds: Ids): Step[] {
  return [
    check(raiseThresholds, lineIds),
    check(raiseRoaming, lineIds),
    refreshLines('lines', lineIds),
  ];
}

export const reactions: Record<string, Reaction> = {
  companies: { after: [refreshManagers('company', sql`select id from staged`)] },
  promotions: {
    after: [check(raisePromotions, stagedCompanies), refreshManagers('company', promotedCompanies)],
  },
  sharedPools: { after: [check(raisePoolAlerts, stagedCompanies), refreshManagers('company')] },
  paymentMethods: {
    after: [check(raiseInvalidPayments, stagedCompanies), refreshManagers('company')],
  },
  lines: { after: followPlans(changedLines) },
  lineOptions: { after: followPlans(stagedLines) },
  sims: { after: [refreshLines('lines')] },
  usage: {
    after: [
      check(raiseThresholds, linesWithUsage),
      check(raiseRoaming, sql`${linesWithUsage} where roaming`),
      ({ tx }) => announceToHolders(tx, 'usage', linesWithUsage),
      refreshManagers('usage', sql`select company_id from changed_usage`),
    ],
  },
  charges: { after: [refreshLines('usage')] },
  orders: {
    after: [
      raiseDecisions,
      raiseFinishedBulkChanges,
      check(raiseLostSims, sql`select id from staged`),
      refreshLines('lines', linesOfOrders),
    ],
  },
  topUps: { after: [refreshLines('lines')] },
  invoices: { after: [check(raiseOverdueInvoices, stagedCompanies), refreshManagers('invoices')] },
  invoiceRows: {
    after: [
      refreshManagers(
        'invoices',
        sql`select company_id from invoices where id in (select invoice_id from staged)`,
      ),
    ],
  },
  fixedLineRequests: { before: [raiseActivations], after: [refreshManagers('fixedLines')] },
  devices: { after: [refreshManagers('company')] },
};
