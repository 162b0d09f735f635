import type { LineCause } from '@telecom/contract/features/spend/rules';
import type { Difference } from '@telecom/contract/features/spend/schemas';
import type { JSONColumnType } from 'kysely';

export interface SpendTables {
  costCentreTotals: {
    invoiceId: string;
    edition: number;
    claim: string;
    parts: JSONColumnType<{ name: string | null; netCents: number }[] | null, null, string | null>;
  };
  invoiceComparisons: {
    invoiceId: string;
    editions: string;
    causes: JSONColumnType<Difference['causes']>;
  };
  invoiceChanges: {
    invoiceId: string;
    /** Null for the rows that belong to the company as a whole. */
    lineId: string | null;
    cause: LineCause;
    beforeCents: number;
    nowCents: number;
    differenceCents: number;
  };
}
