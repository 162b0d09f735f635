import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import type { Db } from '../db/database.ts';

const CHECK_EVERY_MS = 2000;

interface Connection {
  sessionId: string;
  close(): void;
}

export type Connections = ReturnType<typeof watchConnections>;

/**
 * This process's open streams and sockets. Each is closed soon after its session ends, whatever
 * ended it, by one query for all of them.
 */
export function watchConnections({ db, clock, log }: { db: Db; clock: Clock; log: Logger }) {
  const open = new Set<Connection>();
  let isStopping = false;

  async function closeSignedOut() {
    if (open.size === 0) return;
    const { rows } = await sql<{ id: string }>`
      select id from unnest(${Array.from(open, ({ sessionId }) => sessionId)}::uuid[]) as open (id)
      where not exists (select from sessions where id = open.id and expires_at > ${clock.now()})
    `.execute(db);
    const ended = new Set(rows.map(({ id }) => id));
    for (const connection of open) if (ended.has(connection.sessionId)) connection.close();
  }

  const timer = setInterval(() => {
    closeSignedOut().catch((err: unknown) => log.warn({ err }, 'open sessions not checked'));
  }, CHECK_EVERY_MS);

  return {
    /** Gives the function to call once the connection has closed. */
    add(connection: Connection): () => void {
      open.add(connection);
      if (isStopping) queueMicrotask(() => connection.close());
      return () => open.delete(connection);
    },

    closeAll(): void {
      isStopping = true;
      clearInterval(timer);
      for (const connection of open) connection.close();
    },
  };
}
