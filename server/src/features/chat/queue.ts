import { MINUTE_MS } from '@telecom/contract/calendar';
import { sql } from 'kysely';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { announce } from '../../live/hub.ts';
import { entering, takeTurn, topicOf, visibleThreads } from './threads.ts';

const MOST_LISTED = 50;
const ABANDONED_AFTER_MS = 30 * MINUTE_MS;

export async function getQueue({ db, clock }: Context, { caller }: Request<'getQueue'>) {
  const threads = visibleThreads(db, caller);
  const waiting = threads.where('state', '=', 'waitingAgent');
  const lastText = sql<string | null>`(
    select text from chat_messages
    where thread_id = thread.id and sender = 'user'
    order by seq desc limit 1
  )`;
  const waitingSeconds = sql<
    number | null
  >`extract(epoch from ${clock.now()} - waiting_since)::int`;

  const describe = (chosen: typeof threads) =>
    db
      .selectFrom(chosen.selectAll().orderBy('waitingSince').as('thread'))
      .innerJoin('users', 'users.id', 'thread.userId')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .leftJoin('simLinks', (join) =>
        join.onRef('simLinks.userId', '=', 'users.id').on('simLinks.isPrimary', '=', true),
      )
      .leftJoin('lines', 'lines.id', 'simLinks.lineId')
      .select([
        'thread.id as threadId',
        'companies.name as companyName',
        'email',
        'number as phone',
      ])
      .select([lastText.as('lastText'), waitingSeconds.as('waitingSeconds')])
      .orderBy('waitingSince')
      .orderBy('claimedAt')
      .execute();

  return {
    mine: await describe(threads.where('state', '=', 'agent')),
    waiting: await describe(waiting.limit(MOST_LISTED)),
    ...(await waiting.select(sql<number>`count(*)`.as('waitingCount')).executeTakeFirstOrThrow()),
  };
}

export async function claimChat(context: Context, { caller, params }: Request<'claimChat'>) {
  const claim = { state: 'agent', agentId: caller.userId, claimedAt: context.clock.now() } as const;
  await takeTurn(context, { caller, ...params }, () => claim);
}

export async function releaseChat(
  context: Context,
  { caller, params, body }: Request<'releaseChat'>,
) {
  await takeTurn(context, { caller, ...params }, ({ state }) => {
    if (state !== 'agent') throw new Refusal('chatNotClaimed');
    return { state: body.state, waitingSince: null };
  });
}

export async function leaveQueue(context: Context, { caller, params }: Request<'leaveQueue'>) {
  await takeTurn(context, { caller, ...params }, ({ state }) =>
    state === 'waitingAgent' ? { state: 'bot', waitingSince: null } : null,
  );
}

/** A customer whose agent was removed, or has stopped answering, keeps their waiting time. */
export const requeueAbandonedChats: Sweep = {
  name: 'requeue-abandoned-chats',
  every: 'minute',
  run: ({ db, clock }) =>
    db.transaction().execute(async (tx) => {
      const longAgo = fromNow(clock, -ABANDONED_AFTER_MS);
      const threads = await tx
        .updateTable('chatThreads')
        .set(entering('waitingAgent'))
        .set({ waitingSince: sql`coalesce(waiting_since, ${clock.now()})` })
        .where('state', '=', 'agent')
        .where((eb) =>
          eb.or([
            eb('agentId', 'is', null),
            eb('waitingSince', '<', longAgo).and('claimedAt', '<', longAgo),
          ]),
        )
        .returning('id')
        .execute();
      await announce(tx, threads.map(topicOf));
    }),
};
