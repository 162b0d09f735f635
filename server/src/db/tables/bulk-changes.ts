import type { ErrorCode } from '@telecom/contract/errors';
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
  bulkChangeLines: {
    bulkChangeId: string;
    number: string;
    lineId: string;
    obstacle: ErrorCode | null;
  };
}
