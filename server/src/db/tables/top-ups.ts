import type {
  FailureReason,
  TopUpChannel,
  TopUpStatus,
} from '@telecom/contract/features/top-ups/rules';
import type { ColumnType, Generated } from 'kysely';

export interface TopUpTables {
  topUps: {
    id: Generated<string>;
    companyId: string;
    lineId: string;
    amountCents: number;
    channel: TopUpChannel;
    status: TopUpStatus;
    failureReason: FailureReason | null;
    paymentRef: string | null;
    createdAt: ColumnType<Date, Date | string, never>;
    requestedBy: string | null;
    idempotencyKey: string | null;
    sessionId: string | null;
    approvalUrl: string | null;
    askedAt: Date | null;
    refundedAt: Date | null;
  };
}
