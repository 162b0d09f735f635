import type { Clock } from '@telecom/server/clock';
import type { Db } from '@telecom/server/db/database';

import type { createBilling } from './billing.ts';
import type { Store } from './store.ts';

/** What a stand-in may use. */
export interface Surroundings {
  store: Store;
  clock: Clock;
  billing: Awaited<ReturnType<typeof createBilling>>;
  /** For reading only. It is how the simulated operator knows of lines that came by import. */
  mirror: Db;
  /** The origins of the server and the panel, set once they listen. */
  addresses: { server: string; panel: string };
  /** What the operator does by itself as time passes: every few seconds, and before a settle. */
  routines: (() => Promise<void>)[];
}
