import { expect } from 'vitest';

import { PATIENCE } from './scene.ts';

/** Each kind of work, and the partners that it cannot finish without. */
const needs = {
  signIns: ['SMS'],
  payments: ['gateway'],
  orders: ['billing'],
  loads: ['billing'],
  chats: [],
  invoiceMails: ['mail'],
  alertMails: ['billing', 'mail'],
  alertTexts: ['billing', 'SMS'],
};

async function countFinished({ rows, standIns }) {
  const [stored] = await rows(`
    select
      (select count(*) from sessions) as "signIns",
      (select count(*) from orders where type = 'credit') as payments,
      (select count(*) from orders where type = 'addOption' and status <> 'pending') as orders,
      (select coalesce(sum(data_mb), 0) from daily_usage where date >= '2027-01-01') as loads,
      (select count(*) from chat_messages) as chats,
      (select count(*) from invoice_recipients where status = 'sent') as "invoiceMails"
  `);
  const [mails, texts] = await Promise.all([standIns('alertMails'), standIns('alertedNumbers')]);
  return { ...stored, alertMails: mails.length, alertTexts: texts.length };
}

/** Waits until more of each kind of work has finished, save what needs the partner `without`. */
export async function expectProgress(rig, { without } = {}) {
  const expected = Object.keys(needs).filter((work) => !needs[work].includes(without));
  const before = await countFinished(rig);
  async function stalled() {
    const now = await countFinished(rig);
    return expected.filter((work) => now[work] <= before[work]);
  }
  await expect.poll(stalled, PATIENCE).toEqual([]);
}

/** Waits for what billing has published so far. Kill after kill would leave no time to load it. */
export async function expectFeedToCatchUp({ rows }) {
  const [{ max }] = await rows('select max(position) from stand_in.billing_changes');
  const loaded = async () => Number((await rows('table feed_state'))[0].cursor);
  await expect.poll(loaded, PATIENCE).toBeGreaterThanOrEqual(max);
}

/** The kinds of work that are still under way. */
export async function unfinished({ rows }) {
  const [left] = await rows(`
    select
      exists (select from top_ups where status = 'pending') as payments,
      exists (select from top_ups where failure_reason = 'creditRejected' and refunded_at is null) as refunds,
      exists (select from orders where status = 'pending') as orders,
      exists (select from stand_in.billing_changes, feed_state where position > cursor::bigint) as loads,
      exists (select from invoice_recipients where status = 'queued') as mails,
      exists (table logins_to_alert) as alerts,
      exists (select from notifications where forward_at is not null) as forwards
  `);
  return Object.keys(left).filter((work) => left[work]);
}
