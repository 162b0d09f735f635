// The alerts that no load brings about. Each run takes its turn among the loads, so that it never
// raises a condition that a load is clearing at that moment.
import { addDays } from '@telecom/contract/calendar';
import { sql, type RawBuilder } from 'kysely';

import { todayInRome } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { inLoad, type Load } from '../feed/load.ts';
import { isOwed } from '../invoices/status.ts';
import {
  raiseInvalidPayments,
  raiseOverdueInvoices,
  raisePoolAlerts,
  raisePromotions,
} from './company-conditions.ts';
import { raiseRoaming, raiseThresholds } from './line-conditions.ts';

type Ids = RawBuilder<unknown>;

/** How many logins, lines or companies one turn takes. */
const AT_ONCE = 2000;

/** Once a day is enough: an invoice that arrives already overdue is alerted by its load. */
export const alertOverdueInvoices: Sweep = {
  name: 'alert-overdue-invoices',
  every: 'minute',
  async run(context) {
    const dueAt = addDays(todayInRome(context.clock), -1);
    const isDone = context.db.selectFrom('alertedDueDate').select('day').where('day', '=', dueAt);
    if (await isDone.executeTakeFirst()) return;

    await inLoad(context, async ({ tx, clock }) => {
      const late = sql`select company_id from invoices where ${isOwed} and due_at = ${dueAt}`;
      await raiseOverdueInvoices(tx, clock.now(), late);
      await tx.updateTable('alertedDueDate').set({ day: dueAt }).execute();
    });
  },
};

export const alertNewLogins: Sweep = {
  name: 'alert-new-logins',
  every: '10 seconds',
  async run(context) {
    const waiting = context.db.selectFrom('loginsToAlert').select('userId');
    while (await waiting.limit(1).executeTakeFirst()) {
      await inLoad(context, async (load) => {
        const logins = await load.tx
          .deleteFrom('loginsToAlert')
          .where('userId', 'in', waiting.limit(AT_ONCE))
          .returning('userId')
          .execute();
        const ids = logins.map(({ userId }) => userId);
        await checkLines(load, sql`select line_id from sim_links where user_id = any(${ids})`);

        const managed = sql`select company_id from users where role = 'manager' and id = any(${ids})`;
        if ((await managed.execute(load.tx)).rows.length === 0) return;
        const fleets = sql`select id from lines where company_id = any(array(${managed}))`;
        await raiseRoaming(load.tx, load.clock.now(), fleets);
        await checkCompanies(load, managed);
      });
    }
  },
};

/** Finds what time alone has changed, such as an option that ended, and heals a missed run. */
export const alertAllLogins: Sweep = {
  name: 'alert-all-logins',
  every: 'hour',
  async run(context) {
    await checkAll(context, 'companies', checkCompanies);
    await checkAll(context, 'lines', checkLines);
  },
};

async function checkAll(context: Context, table: 'companies' | 'lines', check: typeof checkLines) {
  const page = context.db.selectFrom(table).select('id').orderBy('id').limit(AT_ONCE);
  let rows = await page.execute();
  while (rows.length > 0) {
    const ids = rows.map(({ id }) => id);
    await inLoad(context, (load) => check(load, sql`select unnest(${ids}::text[])`));
    rows = await page.where('id', '>', ids.at(-1)!).execute();
  }
}

async function checkLines({ tx, clock }: Load, lineIds: Ids) {
  for (const raise of [raiseThresholds, raiseRoaming]) await raise(tx, clock.now(), lineIds);
}

/** The most urgent comes last, which puts it at the top of the inbox. */
async function checkCompanies({ tx, clock }: Load, companyIds: Ids) {
  const conditions = [raisePromotions, raisePoolAlerts, raiseInvalidPayments, raiseOverdueInvoices];
  for (const raise of conditions) await raise(tx, clock.now(), companyIds);
}
