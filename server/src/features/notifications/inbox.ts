import { sql } from 'kysely';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import type { Caller, Request } from '../../http/handler.ts';
import { readPage } from '../../http/paging.ts';
import { isAfter } from './arrivals.ts';
import { describe } from './wording/describe.ts';

export async function listNotifications(
  { db }: Context,
  { caller, client, query }: Request<'listNotifications'>,
) {
  const rows = db.selectFrom('notifications').where('userId', '=', caller.userId).selectAll();
  const { items, nextCursor } = await readPage(rows, query, {
    table: 'notifications',
    by: { id: z.int() },
    direction: 'desc',
  });
  return { items: items.map((row) => describe(client.language, row)), nextCursor };
}

export function countUnread({ db }: Context, { caller }: Request<'countUnread'>) {
  return db
    .selectFrom('notifications')
    .where('userId', '=', caller.userId)
    .where('readAt', 'is', null)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
}

/** A write to a stream proves nothing: the phone may be in a tunnel. So the app says so itself. */
export async function markReceived(context: Context, { caller, body }: Request<'markReceived'>) {
  await stopForwarding(context, caller)
    .where('forwardAt', 'is not', null)
    .where(sql<boolean>`not ${isAfter(sql`${body.eventId}`)}`)
    .execute();
}

export async function markRead(context: Context, { caller, body }: Request<'markRead'>) {
  await stopForwarding(context, caller)
    .set({ readAt: context.clock.now() })
    .where('id', 'in', body.ids.map(Number))
    .execute();
}

export async function markAllRead(context: Context, { caller }: Request<'markAllRead'>) {
  await stopForwarding(context, caller).set({ readAt: context.clock.now() }).execute();
}

function stopForwarding({ db }: Context, { userId }: Caller) {
  return db
    .updateTable('notifications')
    .set({ forwardAt: null })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
}
