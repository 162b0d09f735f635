import { MESSAGES_PER_PAGE } from '@telecom/contract/features/chat/rules';

import type { Db } from '../../db/database.ts';
import type { Thread } from './threads.ts';

/** Stops where the thread stood when its reader's right to it was checked. */
export function messagesOf(db: Db, { id, lastSeq }: Thread) {
  return db
    .selectFrom('chatMessages')
    .where('threadId', '=', id)
    .where('seq', '<=', lastSeq)
    .selectAll();
}

export async function transcriptOf(db: Db, thread: Thread, before = thread.lastSeq + 1) {
  const latest = await messagesOf(db, thread)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(MESSAGES_PER_PAGE)
    .execute();
  return { ...thread, threadId: thread.id, messages: latest.toReversed() };
}
