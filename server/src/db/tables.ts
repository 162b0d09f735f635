import type { AbroadTables } from './tables/abroad.ts';
import type { AccountTables } from './tables/accounts.ts';
import type { ActivityTables } from './tables/activity.ts';
import type { BillingMirrorTables } from './tables/billing-mirror.ts';
import type { BulkChangeTables } from './tables/bulk-changes.ts';
import type { ChatTables } from './tables/chat.ts';
import type { CompanyTables } from './tables/company.ts';
import type { CoverageTables } from './tables/coverage.ts';
import type { CustodyTables } from './tables/custody.ts';
import type { HelpTables } from './tables/help.ts';
import type { HolderTables } from './tables/holders.ts';
import type { InvoiceTables } from './tables/invoices.ts';
import type { NotificationTables } from './tables/notifications.ts';
import type { OrderTables } from './tables/orders.ts';
import type { SavingTables } from './tables/savings.ts';
import type { SpendTables } from './tables/spend.ts';
import type { TopUpTables } from './tables/top-ups.ts';
import type { UsageTables } from './tables/usage.ts';

/** The tables of `migrations/`, in camelCase. Days are `YYYY-MM-DD` strings. */
export interface Tables
  extends
    AccountTables,
    BillingMirrorTables,
    SavingTables,
    SpendTables,
    ActivityTables,
    CustodyTables,
    BulkChangeTables,
    HolderTables,
    ChatTables,
    NotificationTables,
    UsageTables,
    OrderTables,
    TopUpTables,
    InvoiceTables,
    CompanyTables,
    CoverageTables,
    AbroadTables,
    HelpTables {}
