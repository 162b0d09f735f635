import type { ErrorCode } from '@telecom/contract/errors';
import type { LineOutcome } from '@telecom/contract/features/bulk-changes/rules';
import type { OptionOrderType } from '@telecom/contract/features/offers/rules';
import type { Generated } from 'kysely';

export interface BulkChangeTables {
  bulkChanges: {
    id: Generated<string>;
    companyId: string;
    type: OptionOrderType;
    optionId: string;
    endsOn: string | null;
    feeCents: number;
    idempotencyKey: string;
    requestHash: string;
    requestedBy: string | null;
    createdAt: Date;
  };
  bulkOutcomes: {
    bulkChangeId: string;
    lineId: string;
    number: string;
    outcome: LineOutcome;
    obstacle: ErrorCode | null;
    reason: string | null;
  };
  bulkCounts: { bulkChangeId: string } & Record<LineOutcome, Generated<number>>;
}
