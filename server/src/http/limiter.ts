import { hash } from 'node:crypto';

import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import type { Limits } from '../limits.ts';
import { Refusal } from './refusal.ts';

export type Limiter = ReturnType<typeof createLimiter>;

/** Counts in PostgreSQL and in real time, so the limits hold across server processes. */
export function createLimiter(pool: pg.Pool, limits: Limits) {
  const counters = Object.fromEntries(
    Object.entries(limits).map(([name, { count, seconds }]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: count,
        duration: seconds,
      }),
    ]),
  ) as Record<keyof Limits, RateLimiterPostgres>;

  const giveBack = (name: keyof Limits, key: string) => counters[name].reward(hash('sha256', key));

  /** Counts one use, and refuses it past the limit. Call it outside any transaction. */
  async function take(name: keyof Limits, key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await counters[name].penalty(hash('sha256', key));
    if (consumedPoints <= limits[name].count) return;
    await giveBack(name, key);
    throw new Refusal('tooManyAttempts', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
  }

  /** Counts wrong guesses only. Each is counted first, so that a burst cannot outrun the limit. */
  async function guess(name: keyof Limits, key: string, isRight: () => Promise<boolean>) {
    await take(name, key);
    let wasWrong = false;
    try {
      wasWrong = !(await isRight());
      return !wasWrong;
    } finally {
      if (!wasWrong) await giveBack(name, key);
    }
  }

  return { take, guess };
}
