// Reaches those whose app was closed: an employee by SMS, a manager by e-mail.
import { DAY_MS, MINUTE_MS } from '@telecom/contract/calendar';
import type { CustomerRole } from '@telecom/contract/route';
import { sql } from 'kysely';
import pMap from 'p-map';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { lock } from '../../db/database.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { deliverMail } from '../../mail.ts';
import { describeUser } from '../accounts/users.ts';
import { trustedLineWithNumber } from '../custody/trusted-sim.ts';
import { settingsOf } from './settings.ts';
import type { InboxRow } from './wording/describe.ts';
import { composeMail, composeSms } from './wording/messages.ts';

const LOGINS_AT_ONCE = 20;
const RETRY_AFTER_MS = 5 * MINUTE_MS;

type Due = InboxRow & { userId: string; createdAt: Date };

// A sweep for each, so that a hung SMS gateway holds up no e-mail, nor the other way round.
export const forwardBySms = forwardTo('employee');
export const forwardByMail = forwardTo('manager');

function forwardTo(role: CustomerRole): Sweep {
  return {
    name: `forward-${role}-alerts`,
    every: '10 seconds',
    async run(context) {
      for (;;) {
        const byUser = Map.groupBy(await takeDue(context, role), ({ userId }) => userId);
        if (byUser.size === 0) return;
        await pMap(byUser, ([userId, rows]) => forward(context, userId, rows));
      }
    },
  };
}

/** Putting them off keeps other processes away, and is their retry if this one fails or dies. */
async function takeDue({ db, clock }: Context, role: CustomerRole): Promise<Due[]> {
  const isDue = sql`
    forward_at <= ${clock.now()} and (select role from users where id = user_id) = ${role}
  `;
  const putOff = sql<Due>`
    update notifications set forward_at = ${fromNow(clock, RETRY_AFTER_MS)}
    where (user_id, id) in (
      select user_id, id from notifications
      -- "is true" keeps the plan on these logins' rows, and off the whole backlog.
      where (${isDue}) is true and user_id = any(array(
        select user_id from notifications where ${isDue} order by forward_at limit ${LOGINS_AT_ONCE}
      ))
      for update skip locked
    )
    returning *
  `;
  const { rows } = await db.transaction().execute(async (tx) => {
    // Side by side, two sweeps could each take some of a login's rows, and send two messages.
    await lock(tx, `forwarding to ${role}`);
    return putOff.execute(tx);
  });
  return rows.toSorted((a, b) => b.id - a.id);
}

async function forward(context: Context, userId: string, rows: Due[]) {
  const { db, clock, log } = context;
  let finished = rows;
  try {
    await send(
      context,
      userId,
      rows.filter(({ type }) => type !== 'promotion'),
    );
  } catch (err) {
    log.warn({ err, userId }, 'alerts not forwarded');
    finished = rows.filter(({ createdAt }) => createdAt < fromNow(clock, -DAY_MS));
  }
  await sql`
    update notifications set forward_at = null
    where user_id = ${userId} and id = any(${finished.map(({ id }) => id)})
  `.execute(db);
}

/** One message for all of them. */
async function send(context: Context, userId: string, rows: InboxRow[]) {
  const { db, operator } = context;
  const { forwards, language } = await settingsOf(db, userId);
  if (!forwards || rows.length === 0) return;

  const { email, phone, primaryLineId } = await describeUser(db, userId);
  if (email) {
    const mail = { to: email, ...composeMail(language, rows) };
    const { deferred } = await deliverMail(context, mail, [email]);
    if (deferred) throw new Error('The mail server has not taken the alert yet.');
  } else if (phone) {
    // A lost SIM, or the number of a line that has ceased, may be a stranger's by now.
    const line = await trustedLineWithNumber(db, context.clock, phone).executeTakeFirst();
    if (line?.id !== primaryLineId) return;
    await operator.sms.send({ to: phone, text: composeSms(language, rows) });
  }
}
