import { queryBuilderOn } from '@telecom/server/db/database';
import { startServer } from '@telecom/server/server';
import { toSettings, type Settings } from '@telecom/server/settings';

import { settle } from './settle.ts';
import { createBilling } from './stand-ins/billing.ts';
import { createMovableClock } from './stand-ins/clock.ts';
import { createGateway } from './stand-ins/gateway.ts';
import { createInvoiceArchive } from './stand-ins/invoice-archive.ts';
import { startMailbox } from './stand-ins/mail.ts';
import { createNetwork } from './stand-ins/network.ts';
import { createOrderDesk } from './stand-ins/order-desk.ts';
import { createSmsOutbox } from './stand-ins/sms.ts';
import { openStore } from './stand-ins/store.ts';
import type { Surroundings } from './stand-ins/surroundings.ts';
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

  const mail = await startMailbox();
  starting.defer(mail.close);

  const addresses = { server: '', panel: '' };
  const surroundings: Surroundings = {
    store,
    clock,
    billing,
    mirror: queryBuilderOn(store.pool),
    addresses,
    routines: [],
  };
  const orderDesk = await createOrderDesk(surroundings);
  const invoiceArchive = await createInvoiceArchive(surroundings);
  const gateway = await createGateway(surroundings);
  const network = await createNetwork(surroundings);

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
    operator: {
      sms,
      backOffice: { ...billing, ...orderDesk, ...invoiceArchive },
      payments: gateway,
      network,
    },
    clock,
    logStream: options.logStream,
  });
  starting.defer(close);
  addresses.server = url;

  async function runRoutines() {
    for (const routine of surroundings.routines) await routine();
  }

  const running = starting.move();
  return {
    ...surroundings,
    url,
    context,
    clock,
    sms,
    mail,
    orderDesk,
    invoiceArchive,
    gateway,
    network,
    runRoutines,
    settle: () => runRoutines().then(() => settle(context)),
    close: () => running.disposeAsync(),
  };
}
