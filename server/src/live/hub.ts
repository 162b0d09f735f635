// Tells every server process that something has changed. It is a hint: the rows are the truth.
import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Db } from '../db/database.ts';

const CHANNEL = 'live';
/** PostgreSQL allows a notification 8,000 bytes. */
const PAYLOAD_BYTES = 7000;
const PING_EVERY_MS = 10_000;
const RECONNECT_AFTER_MS = 250;

/** Within a transaction, listeners hear of it on commit. A topic is a kind and an id: `user 4f2…`. */
export async function announce(db: Db, topics: Iterable<string>): Promise<void> {
  const payloads: string[][] = [];
  let bytes = Infinity;
  for (const topic of new Set(topics)) {
    if (bytes > PAYLOAD_BYTES) {
      payloads.push([]);
      bytes = 0;
    }
    payloads.at(-1)?.push(topic);
    bytes += Buffer.byteLength(topic) + 1;
  }
  if (payloads.length === 0) return;

  const texts = payloads.map((payload) => payload.join('\n'));
  await sql`select pg_notify(${CHANNEL}, text) from unnest(${texts}::text[]) as text`.execute(db);
}

export type Hub = ReturnType<typeof openHub>;

export function openHub(databaseUrl: string, log: Logger) {
  const topics = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();

  async function listenUntilCut() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'live hub',
      connectionTimeoutMillis: PING_EVERY_MS,
      query_timeout: PING_EVERY_MS,
    });
    const cut = new AbortController();
    const signal = AbortSignal.any([cut.signal, closing.signal]);
    client.on('error', (error) => cut.abort(error));
    client.on('notification', ({ payload = '' }) => {
      for (const topic of payload.split('\n')) topics.emit(topic);
    });

    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Whatever was announced while nobody listened is lost, so everyone looks again.
      for (const topic of topics.eventNames()) topics.emit(topic);
      for (;;) {
        await setTimeout(PING_EVERY_MS, null, { signal });
        await client.query('select');
      }
    } finally {
      await client.end();
    }
  }

  async function keepListening() {
    while (!closing.signal.aborted) {
      await listenUntilCut().catch(async (err: unknown) => {
        if (closing.signal.aborted) return;
        log.warn({ err }, 'live updates interrupted');
        await setTimeout(RECONNECT_AFTER_MS);
      });
    }
  }
  const listening = keepListening();

  return {
    /** `listener` may be called with nothing new, and must not throw. Gives a way to unsubscribe. */
    subscribe(topic: string, listener: () => void): () => void {
      topics.on(topic, listener);
      return () => topics.off(topic, listener);
    },

    async close(): Promise<void> {
      closing.abort();
      await listening;
    },
  };
}
