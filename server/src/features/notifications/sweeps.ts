// The alerts that no load brings about. Each run takes its turn among the loads, so that it never
// raises a condition that a load is clearing at that moment.
import { addDays } from '@telecom/contract/calendar';
import { sql } from 'kysely';

import { todayInRome } from '../../clock.ts';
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

const LOGINS_AT_ONCE = 2000;

export const alertOverdueInvoices: Sweep = {
  name: 'alert-overdue-invoices',
  every: 'minute',
  run: (context) =>
    inLoad(context, ({ tx, clock }) => {
      const yesterday = addDays(todayInRome(clock), -1);
      const late = sql`select company_id from invoices where ${isOwed} and due_at = ${yesterday}`;
      return raiseOverdueInvoices(tx, clock.now(), late);
    }),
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
          .where('userId', 'in', waiting.limit(LOGINS_AT_ONCE))
          .returning('userId as id')
          .execute();
        await raiseWhatHolds(load, logins);
      });
    }
  },
};

/** Finds what time alone has changed, such as an option that ended, and heals a missed run. */
export const alertAllLogins: Sweep = {
  name: 'alert-all-logins',
  every: 'hour',
  async run(context) {
    const page = context.db.selectFrom('users').select('id').orderBy('id').limit(LOGINS_AT_ONCE);
    let logins = await page.execute();
    while (logins.length > 0) {
      await inLoad(context, (load) => raiseWhatHolds(load, logins));
      logins = await page.where('id', '>', logins.at(-1)!.id).execute();
    }
  },
};

async function raiseWhatHolds({ tx, clock }: Load, logins: { id: string }[]) {
  const now = clock.now();
  const userIds = logins.map(({ id }) => id);
  const held = sql`select line_id from sim_links where user_id = any(${userIds})`;
  const managed = sql`select company_id from users where role = 'manager' and id = any(${userIds})`;

  await raisePromotions(tx, now, managed);
  await raiseThresholds(tx, now, held);
  await raiseRoaming(
    tx,
    now,
    sql`${held} union all select id from lines where company_id in (${managed})`,
  );
  await raisePoolAlerts(tx, now, managed);
  await raiseInvalidPayments(tx, now, managed);
  await raiseOverdueInvoices(tx, now, managed);
}
