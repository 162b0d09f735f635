import type { DestinationStream } from 'pino';
import { Registry } from 'prom-client';

import type { Clock } from './clock.ts';
import type { Context } from './context.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { findCaller } from './features/accounts/sessions.ts';
import { handlers } from './features/handlers.ts';
import { jobs, sweeps as allSweeps } from './features/jobs.ts';
import { adoptSimKey } from './features/sims/keys.ts';
import { createHttpServer } from './http/http-server.ts';
import { createLimiter } from './http/limiter.ts';
import { createTokens } from './http/tokens.ts';
import { startWorker } from './jobs/job.ts';
import { createQueue } from './jobs/queue.ts';
import { scheduleSweep, type Sweep } from './jobs/sweep.ts';
import { watchConnections } from './live/connections.ts';
import { openHub } from './live/hub.ts';
import { createLog } from './log.ts';
import { createMailer } from './mail.ts';
import type { Operator } from './operator.ts';
import type { Settings } from './settings.ts';
import { explainBusyPort, explainDatabaseFailure } from './setup-error.ts';
import { withTimeouts } from './timeouts.ts';

interface ServerParts {
  settings: Settings;
  operator: Operator;
  clock: Clock;
  /** Standard output, unless given. */
  logStream?: DestinationStream;
  /** Those that this process runs on their schedule: all, unless given. */
  sweeps?: Sweep[];
}

export async function startServer(parts: ServerParts) {
  const { settings, operator, clock, logStream, sweeps = allSweeps } = parts;
  // Closes what has started, in reverse order: at once if a later step fails, or else in `close`.
  await using starting = new AsyncDisposableStack();
  const log = createLog(settings.logLevel, logStream);
  // Left to the process's exit, pino would retry for ever on a pipe whose reader has gone.
  starting.defer(() => new Promise<void>((done) => log.flush(() => done())));

  const { databaseUrl, timeouts } = settings;
  const onConnectionLost = (err: Error) => log.warn({ err }, 'database connection lost');
  {
    // A migration may take any time.
    await using patient = openDatabase(databaseUrl, onConnectionLost).db;
    await migrate(patient).catch(explainDatabaseFailure(databaseUrl));
  }

  const { db, pool } = openDatabase(databaseUrl, onConnectionLost, timeouts.database);
  starting.defer(() => pool.end());
  await adoptSimKey(db, settings);

  const queue = createQueue(settings, log);
  starting.defer(() => queue.stop({ timeout: 20_000 }));
  await queue.start();

  const hub = openHub(databaseUrl, log);
  starting.defer(() => hub.close());
  const connections = watchConnections({ db, clock, log });
  starting.defer(() => connections.closeAll());

  const limiter = createLimiter(pool, settings.limits);
  const tokens = createTokens(settings.sessionSecret, settings.accepted.sessionSecrets);
  const context: Context = {
    settings,
    operator: withTimeouts(operator, timeouts),
    clock,
    db,
    pool,
    queue,
    hub,
    connections,
    mailer: createMailer(settings),
    limiter,
    tokens,
    log,
    metrics: new Registry(),
  };
  for (const job of jobs) await startWorker(context, job);
  for (const sweep of sweeps) await scheduleSweep(context, sweep);

  const http = await createHttpServer(context, { handlers, findCaller });
  // Open streams would keep the server from ever closing.
  http.addHook('preClose', async () => connections.closeAll());
  starting.defer(() => http.close());
  const url = await http
    .listen({ host: settings.host, port: settings.port })
    .catch(explainBusyPort(settings.port, 'PORT'));

  const running = starting.move();
  return { url, context, close: () => running.disposeAsync() };
}
