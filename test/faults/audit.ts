// What must hold once the run is over. Each audit gives the figures that it compared.
import { feedKinds } from '@telecom/server/features/feed-kinds';
import { expect } from 'vitest';

import { creditOf, sumOf } from '../support/payments.ts';
import { startTestWorld } from '../support/test-world.ts';
import { offer } from './scene.ts';

export const audits = {
  'money agrees to the cent between gateway, product and billing': auditMoney,
  "totals equal a clean load's": auditTotals,
  'each order exists once': auditOrders,
  'each alert exists once': auditAlerts,
  'each chat message exists once, with one answer': auditChat,
  'each invoice was mailed, under one Message-ID': auditMail,
};

const column = (rows) => rows.map((row) => Object.values(row).join(' '));
const sorted = (values) => Array.from(values, String).toSorted();

/** The same values, each as many times. */
function expectSame(actual, expected) {
  expect(sorted(actual)).toEqual(sorted(expected));
  expect(actual.length).toBeGreaterThan(0);
}

async function auditMoney({ rows, standIns }, diary) {
  const payments = (source) =>
    rows(`select session_id, amount_cents as "amountCents" from ${source}`);
  const kept = await payments(`stand_in.payments where stage in ('succeeded', 'silent')`);
  const refunded = await payments(`stand_in.payments where stage = 'refunded'`);
  expectSame(column(await payments(`top_ups where status = 'succeeded'`)), column(kept));
  expectSame(column(await payments('top_ups where refunded_at is not null')), column(refunded));

  const topUps = await rows('select id, line_id, amount_cents from top_ups');
  const asked = diary.topUps.map(({ id, lineId, amountCents }) => `${id} ${lineId} ${amountCents}`);
  expectSame(column(topUps), asked);

  const credits = await rows(`
    select body->>'lineId' as "lineId", (body->'amountCents')::int as "amountCents"
    from stand_in.orders
    where body->>'type' = 'credit' and id in (
      select decision->>'id'
      from stand_in.billing_changes, cast(convert_from(record, 'utf8') as json) as decision
      where kind = 'orders' and decision->>'status' = 'done'
    )
  `);
  expect(sumOf(credits)).toBe(sumOf(kept));

  for (const employee of diary.employees) {
    const { id, creditCents } = employee.line;
    const due = creditCents + sumOf(credits.filter(({ lineId }) => lineId === id));
    const [shown, billed] = [await creditOf(employee), await standIns('orderDesk.creditOf', id)];
    expect({ id, shown, billed }).toEqual({ id, shown: due, billed: due });
  }
  return {
    'top-ups': topUps.length,
    'cents taken and credited': sumOf(kept),
    'cents refunded': sumOf(refunded),
  };
}

/** Loads billing's whole feed into an untroubled server, and compares the two. */
async function auditTotals({ rows, standIns }) {
  const changes = await standIns('billing.changesSince', null, 2 ** 31);
  const byKind = Map.groupBy(changes, ({ kind }) => kind);
  const clean = await startTestWorld();
  try {
    for (const kind of feedKinds.keys()) {
      const records = byKind.get(kind)?.map(({ record }) => record);
      if (records && kind !== 'orders') await clean.billing.publish(kind, records);
    }
    await clean.settle();
    for (const table of ['daily_usage', 'cycle_usage', 'line_options', 'invoice_totals']) {
      const { rows: expected } = await clean.context.pool.query(`table ${table}`);
      expectSame(column(await rows(`table ${table}`)), column(expected));
    }
  } finally {
    await clean.close();
  }
  expect(await rows('table rejected_records')).toEqual([]);
  return { 'feed records': changes.length };
}

async function auditOrders({ rows }, diary) {
  const options = await rows(`select line_id, target_id from orders where type = 'addOption'`);
  expectSame(column(options), diary.orders);
  const atBilling = await rows('select id from stand_in.orders');
  expectSame(column(await rows('select id from orders')), column(atBilling));
  return { orders: atBilling.length };
}

async function auditAlerts({ rows, standIns }, diary) {
  const held = column(await rows('select line_id from sim_links'));
  const thresholds = held.flatMap((lineId) =>
    [80, 100]
      .filter((percent) => 100 * diary.dataMb.get(lineId) >= percent * offer.dataMb)
      .map(() => `threshold ${lineId}`),
  );
  const decisions = await rows(`
    select 'orderDecided', id::text from orders where type = 'addOption'
    union all
    select 'topUpRejected', id from top_ups where refunded_at is not null
  `);
  const overdue = diary.invoices.map(({ id }) => `overdueInvoice ${id}`);
  const alerts = await rows('select type, ref_id from notifications');
  expectSame(column(alerts), [...thresholds, ...column(decisions), ...overdue]);

  const alerted = await rows(`
    select number from lines join sim_links on line_id = id
    where user_id in (select user_id from notifications)
  `);
  expectSame(column(alerted), new Set(await standIns('alertedNumbers')));
  return { logins: held.length, alerts: alerts.length };
}

async function auditChat({ rows }, diary) {
  const questions = await rows(`select id from chat_messages where sender = 'user'`);
  expectSame(column(questions), diary.chatMessages);
  expectSame(
    column(await rows(`select thread_id, seq - 1 from chat_messages where sender = 'bot'`)),
    column(await rows(`select thread_id, seq from chat_messages where sender = 'user'`)),
  );
  return { 'chat messages': questions.length };
}

/** A mail whose acceptance was never heard goes again, as a copy with the same Message-ID. */
async function auditMail({ standIns }, diary) {
  const mails = await standIns('invoiceMails');
  const addressOf = new Map(mails.map(({ messageId, address }) => [messageId, address]));
  expectSame([...addressOf.values()], diary.recipients);
  return { 'invoice mails': addressOf.size, 'copies of them': mails.length - addressOf.size };
}
