import { sql } from 'kysely';
import pRetry from 'p-retry';

import type { Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import { announce } from '../../live/hub.ts';
import { errorCode } from '../../setup-error.ts';
import { topicOf } from '../chat/threads.ts';

const isLocked = (error: unknown) => errorCode(error) === '55P03';

/**
 * The delete locks the login and then all that is theirs. A load, a payment or a chat has one of
 * those rows first and then needs the login. So rather than deadlock, this lets go and tries again.
 */
export async function eraseLogin(tx: Tx, userId: string): Promise<void> {
  // An agent may be in their chat.
  const threads = await tx
    .selectFrom('chatThreads')
    .where('userId', '=', userId)
    .select('id')
    .execute();
  await announce(tx, threads.map(topicOf));

  await sql`set local lock_timeout = '50ms'; savepoint erasing`.execute(tx);
  await pRetry(() => tx.deleteFrom('users').where('id', '=', userId).execute(), {
    retries: Infinity,
    minTimeout: 50,
    maxTimeout: 500,
    maxRetryTime: 10_000,
    async onFailedAttempt({ error }) {
      if (!isLocked(error)) throw error;
      await sql`rollback to savepoint erasing`.execute(tx);
    },
  }).catch((error: unknown) => {
    throw isLocked(error) ? new Refusal('unavailable') : error;
  });
  await sql`set local lock_timeout to default`.execute(tx);
}
