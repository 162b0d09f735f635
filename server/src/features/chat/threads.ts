import type { ChatState } from '@telecom/contract/features/chat/rules';
import { sql, type Insertable, type Selectable } from 'kysely';

import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { ChatTables } from '../../db/tables/chat.ts';
import type { AnyCaller, Caller } from '../../http/handler.ts';
import { found } from '../../http/refusal.ts';
import { announce } from '../../live/hub.ts';

export type Thread = Selectable<ChatTables['chatThreads']>;
export type Draft = Omit<Insertable<ChatTables['chatMessages']>, 'threadId' | 'seq' | 'sentAt'>;

export const topicOf = ({ id }: Pick<Thread, 'id'>) => `chat ${id}`;

/** Customers see their own thread. Agents see those that wait for one, and those they have taken. */
export function visibleThreads(db: Db, { role, userId }: AnyCaller) {
  return db
    .selectFrom('chatThreads')
    .where((eb) =>
      role === 'agent'
        ? eb.or({ state: 'waitingAgent', agentId: userId })
        : eb('chatThreads.userId', '=', userId),
    );
}

export async function requireThread(db: Db, caller: AnyCaller, id: string): Promise<Thread> {
  return found(
    await visibleThreads(db, caller).where('id', '=', id).selectAll().executeTakeFirst(),
  );
}

export async function ownThread(db: Db, caller: Caller): Promise<Thread> {
  const own = visibleThreads(db, caller).selectAll();
  const thread = await own.executeTakeFirst();
  if (thread) return thread;

  await db
    .insertInto('chatThreads')
    .values({ userId: caller.userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return own.executeTakeFirstOrThrow();
}

/** The columns of a thread that enters this state. */
export const entering = (state: ChatState) => ({
  state,
  stateVersion: sql<number>`state_version + 1`,
  agentId: null,
});

export interface Turn extends Partial<Omit<Thread, 'id' | 'userId' | 'stateVersion' | 'lastSeq'>> {
  messages?: Draft[];
}

/**
 * Changes a thread as `decide` says, all at once. If it has moved on meanwhile, `decide` is asked
 * again, so that no lock is held while the assistant reads the account. Says whether it changed.
 */
export async function takeTurn(
  context: Context,
  { caller, threadId }: { caller: AnyCaller; threadId: string },
  decide: (thread: Thread) => Promise<Turn | null> | Turn | null,
): Promise<boolean> {
  for (;;) {
    const thread = await requireThread(context.db, caller, threadId);
    const turn = await decide(thread);
    if (!turn) return false;
    if (await applyIfUnchanged(context, thread, turn)) return true;
  }
}

function applyIfUnchanged({ db, clock }: Context, thread: Thread, turn: Turn): Promise<boolean> {
  const { id, lastSeq, stateVersion } = thread;
  const { messages = [], state = thread.state, ...columns } = turn;
  const rows = messages.map((message, index) => ({
    ...message,
    threadId: id,
    seq: lastSeq + 1 + index,
    sentAt: clock.now(),
  }));

  return db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('chatThreads')
      .set({ ...(state !== thread.state && entering(state)), ...columns })
      .set({ lastSeq: lastSeq + rows.length })
      .where((eb) => eb.and({ id, lastSeq, stateVersion }))
      .executeTakeFirst();
    if (!numUpdatedRows) return false;

    if (rows.length > 0) await tx.insertInto('chatMessages').values(rows).execute();
    await announce(tx, [topicOf(thread)]);
    return true;
  });
}
