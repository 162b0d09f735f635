// An open socket proves little, since a phone can vanish without closing it. So the app says what
// it has shown, and an agent's reply that stays unread goes to the inbox.
import type { NotNull } from 'kysely';

import { fromNow } from '../../clock.ts';
import type { Db } from '../../db/database.ts';
import type { AnyCaller } from '../../http/handler.ts';
import type { Sweep } from '../../jobs/sweep.ts';
import { notifyAgentReplied } from '../notifications/agent-replied.ts';

const READ_WITHIN_MS = 5000;

export async function markRead(db: Db, { userId }: AnyCaller, seq: number): Promise<void> {
  await db
    .updateTable('chatThreads')
    .set({ unreadSeq: null, unreadSince: null })
    .where('userId', '=', userId)
    .where('unreadSeq', '<=', seq)
    .execute();
}

export const notifyUnreadReplies: Sweep = {
  name: 'notify-unread-replies',
  every: '10 seconds',
  run: ({ db, clock }) =>
    db.transaction().execute(async (tx) => {
      const replies = await tx
        .updateTable('chatThreads')
        .set({ unreadSince: null })
        .where('unreadSince', '<=', fromNow(clock, -READ_WITHIN_MS))
        .returning(['userId', 'id as threadId', 'unreadSeq as messageId'])
        .$narrowType<{ messageId: NotNull }>()
        .execute();
      for (const reply of replies) await notifyAgentReplied(tx, { ...reply, now: clock.now() });
    }),
};
