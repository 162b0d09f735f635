import type { Sweep } from '@telecom/server/jobs/sweep';
import { startServer } from '@telecom/server/server';
import { toSettings, type Settings } from '@telecom/server/settings';

import { settle } from './settle.ts';
import { createMovableClock } from './stand-ins/clock.ts';
import { startStandIns } from './stand-ins/stand-ins.ts';
import { openStore } from './stand-ins/store.ts';
import type { DevVariables } from './variables.ts';

export type World = Awaited<ReturnType<typeof startWorld>>;

export interface WorldOptions {
  /** Where the clock starts. By default it runs on from where it was left. */
  now?: string;
  settings?: Partial<Settings>;
  logStream?: { write(line: string): void };
  sweeps?: Sweep[];
}

/** The real server, with a stand-in for each of the operator's systems. */
export async function startWorld(variables: DevVariables, options: WorldOptions = {}) {
  await using starting = new AsyncDisposableStack();

  const store = await openStore(variables.DATABASE_URL);
  starting.defer(() => store.pool.end());
  const clock = await createMovableClock(store);
  if (options.now) await clock.moveTo(options.now);
  const standIns = await startStandIns(store, clock);
  const { mail, addresses, operator, runRoutines } = standIns;
  starting.defer(mail.close);

  const { url, context, close } = await startServer({
    settings: {
      ...toSettings({ SMTP_URL: mail.url, PORTAL_URL_A: '', PORTAL_URL_B: '', ...variables }),
      // The panel serves the portals, and listens only after the server does.
      get portalUrls() {
        const { PORTAL_URL_A: A, PORTAL_URL_B: B } = variables;
        return { A: A ?? `${addresses.panel}/portal/A`, B: B ?? `${addresses.panel}/portal/B` };
      },
      ...options.settings,
    },
    operator,
    clock,
    logStream: options.logStream,
    sweeps: options.sweeps,
  });
  starting.defer(close);
  addresses.server = url;

  const running = starting.move();
  return {
    ...standIns,
    url,
    context,
    clock,
    settle: (dueSweeps?: Sweep[]) => runRoutines().then(() => settle(context, dueSweeps)),
    close: () => running.disposeAsync(),
  };
}
