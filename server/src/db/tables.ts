import type { AccountTables } from './tables/accounts.ts';
import type { BillingMirrorTables } from './tables/billing-mirror.ts';

/** The tables of `migrations/`, in camelCase. Days are `YYYY-MM-DD` strings. */
export interface Tables extends AccountTables, BillingMirrorTables {}
