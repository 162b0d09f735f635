import type pg from 'pg';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Registry } from 'prom-client';

import type { Clock } from './clock.ts';
import type { Db } from './db/database.ts';
import type { Limiter } from './http/limiter.ts';
import type { Tokens } from './http/tokens.ts';
import type { Connections } from './live/connections.ts';
import type { Hub } from './live/hub.ts';
import type { Mailer } from './mail.ts';
import type { Operator } from './operator.ts';
import type { Settings } from './settings.ts';

export interface Context {
  settings: Settings;
  operator: Operator;
  clock: Clock;
  db: Db;
  /** The connections under `db`, for prepared statements and `COPY`. */
  pool: pg.Pool;
  queue: PgBoss;
  hub: Hub;
  connections: Connections;
  mailer: Mailer;
  limiter: Limiter;
  tokens: Tokens;
  log: Logger;
  /** This process's own figures. */
  metrics: Registry;
}
