import { Socket } from 'node:net';

import type pg from 'pg';

import { errorCode } from '../setup-error.ts';

/**
 * With `timeoutMs`, each end gives up on a silent other end. Otherwise a failover would leave
 * queries waiting for ever, and a server that vanished would keep its locks for hours.
 */
export function connectionOptions(url: string, timeoutMs?: number) {
  return {
    connectionString: url,
    connectionTimeoutMillis: Math.min(timeoutMs ?? Infinity, 10_000),
    // Compiling a statement, or starting workers for it, takes longer than it saves here.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    // pg's own `query_timeout` would hand the stuck connection back to the pool.
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs ?? 0, () => socket.destroy());
    },
  } satisfies pg.ClientConfig;
}

/** The network's codes; then lost, deadlocked, full or stopping; then read-only or timed out. */
const PASSING_CODES =
  /^(E(CONN\w+|PIPE|TIMEDOUT|\w+UNREACH|NOTFOUND|AI_AGAIN)|(08|40|53|57)\w{3}|25006|25P03)$/;
/** pg gives these no code. */
const PASSING_MESSAGES = /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** Whether the database is away or busy, so that the same request may well work in a moment. */
export function isDatabaseUnavailable(error: Error): boolean {
  return PASSING_CODES.test(String(errorCode(error))) || PASSING_MESSAGES.test(error.message);
}
