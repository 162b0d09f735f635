import type { Clock } from '@telecom/server/clock';
import { queryBuilderOn } from '@telecom/server/db/database';
import type { Operator } from '@telecom/server/operator';

import { createBilling } from './billing.ts';
import { createGateway } from './gateway.ts';
import { createInvoiceArchive } from './invoice-archive.ts';
import { startMailbox } from './mail.ts';
import { createNetwork } from './network.ts';
import { createOrderDesk } from './order-desk.ts';
import { createSmsOutbox } from './sms.ts';
import type { Store } from './store.ts';
import type { Surroundings } from './surroundings.ts';

/** A stand-in for each of the operator's systems. Only `mail` needs closing. */
export async function startStandIns(store: Store, clock: Clock) {
  const billing = await createBilling(store);
  const surroundings: Surroundings = {
    store,
    clock,
    billing,
    mirror: queryBuilderOn(store.pool),
    addresses: { server: '', panel: '' },
    routines: [],
  };
  const sms = createSmsOutbox();
  const orderDesk = await createOrderDesk(surroundings);
  const invoiceArchive = createInvoiceArchive(surroundings);
  const gateway = await createGateway(surroundings);
  const network = await createNetwork(surroundings);

  const operator: Operator = {
    sms,
    backOffice: { ...billing, ...orderDesk, ...invoiceArchive },
    payments: gateway,
    network,
  };

  async function runRoutines() {
    for (const routine of surroundings.routines) await routine();
  }

  return {
    ...surroundings,
    sms,
    mail: await startMailbox(),
    orderDesk,
    invoiceArchive,
    gateway,
    network,
    operator,
    runRoutines,
  };
}
