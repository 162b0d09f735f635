import { startServer } from '@telecom/server/server';
import { toSettings, type Settings } from '@telecom/server/settings';

import { settle } from './settle.ts';
import { createBilling } from './stand-ins/billing.ts';
import { createMovableClock } from './stand-ins/clock.ts';
import { createSmsOutbox } from './stand-ins/sms.ts';
import { openStore } from './stand-ins/store.ts';
import type { DevVariables } from './variables.ts';

export type World = Awaited<ReturnType<typeof startWorld>>;

export interface WorldOptions {
  /** Where the clock starts. By default it runs on from where it was left. */
  now?: string;
  settings?: Partial<Settings>;
  logStream?: { write(line: string): void };
}

/** The real server, with a stand-in for each of the operator's systems. */
export async function startWorld(variables: DevVariables, options: WorldOptions = {}) {
  await using starting = new AsyncDisposableStack();

  const store = await openStore(variables.DATABASE_URL);
  starting.defer(() => store.pool.end());
  const clock = await createMovableClock(store);
  if (options.now) await clock.moveTo(options.now);
  const sms = createSmsOutbox();
  const billing = await createBilling(store);

  const { url, context, close } = await startServer({
    settings: { ...toSettings(variables), ...options.settings },
    operator: { sms, backOffice: billing },
    clock,
    logStream: options.logStream,
  });
  starting.defer(close);

  /** What the operator does by itself as time passes. Each runs before a settle. */
  const routines: (() => Promise<void>)[] = [];
  const running = starting.move();

  async function runRoutines() {
    for (const routine of routines) await routine();
  }

  return {
    url,
    context,
    store,
    clock,
    sms,
    billing,
    routines,
    runRoutines,
    settle: () => runRoutines().then(() => settle(context)),
    close: () => running.disposeAsync(),
  };
}
