import { MINUTE_MS } from '@telecom/contract/calendar';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { Gauge, Registry } from 'prom-client';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { jobs, sweeps } from '../jobs.ts';
import { awaitsGateway } from '../top-ups/jobs.ts';

/** Under Prometheus's own default of 10 seconds. */
const SCRAPE_TIMEOUT_MS = 8000;
/** Longer than a bank's approval may take. */
const PAYMENT_OVERDUE_MS = 30 * MINUTE_MS;

/** This process's own figures, and the backlog in the database if that answers. */
export async function getMetrics(context: Context) {
  const shared = new Registry();
  const up = gauge(shared, 'database_up', 'Whether the database gave the other telecom_ figures.');
  await pTimeout(measureBacklog(context, shared), { milliseconds: SCRAPE_TIMEOUT_MS }).then(
    () => up.set(1),
    (err: unknown) => context.log.warn({ err }, 'the backlog was not measured'),
  );
  return { content: Buffer.from(await Registry.merge([context.metrics, shared]).metrics()) };
}

async function measureBacklog({ db, clock, queue }: Context, registry: Registry) {
  const ageOf = (column: string) =>
    sql`extract(epoch from ${clock.now()} - min(${sql.ref(column)}))`;
  const figures = {
    feed_lag_seconds: {
      help: 'Since the mirror was last up to date with billing. Infinite until it has been.',
      query: sql`select coalesce(${ageOf('syncedAt')}, 'infinity') from feed_state`,
    },
    feed_rejected_records: {
      help: 'Records of the feed set aside in the last day.',
      query: sql`
        select count(*) from rejected_records
        where rejected_at > ${clock.now()}::timestamptz - interval '1 day'`,
    },
    payments_overdue: {
      help: 'Top-ups that still wait for the gateway, or for a refund, after 30 minutes.',
      query: sql`
        select count(*) from top_ups
        where ${awaitsGateway} and created_at < ${fromNow(clock, -PAYMENT_OVERDUE_MS)}`,
    },
    order_age_seconds: {
      help: 'The age of the oldest order that billing has not decided.',
      query: sql`select coalesce(${ageOf('createdAt')}, 0) from orders where status = 'pending'`,
    },
  };
  for (const [name, { help, query }] of Object.entries(figures)) {
    const { rows } = await sql<{ value: number }>`select (${query})::float8 as value`.execute(db);
    gauge(registry, name, help).set(rows[0]!.value);
  }

  const ages = gauge(
    registry,
    'queue_age_seconds',
    'The age of the oldest unfinished job.',
    'queue',
  );
  for (const { name } of await queue.getQueues([...jobs, ...sweeps].map((work) => work.name))) {
    let ageMs = 0;
    for (const state of ['created', 'retry', 'active'] as const) {
      const [job] = await queue.findJobs(name, {
        where: { state },
        orderBy: { createdOn: 'asc' },
        limit: 1,
      });
      if (job) ageMs = Math.max(ageMs, Date.now() - job.createdOn.getTime());
    }
    ages.set({ queue: name }, Math.floor(ageMs / 1000));
  }
}

function gauge(registry: Registry, name: string, help: string, ...labelNames: string[]) {
  return new Gauge({ name: `telecom_${name}`, help, labelNames, registers: [registry] });
}
