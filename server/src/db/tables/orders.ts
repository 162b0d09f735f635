import type { OrderStatus, OrderType } from '@telecom/contract/features/orders/rules';
import type { Generated } from 'kysely';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    companyId: string;
    lineId: string;
    type: OrderType;
    targetId: string;
    subject: string;
    amountCents: number | null;
    endsOn: string | null;
    bulkChangeId: string | null;
    status: Generated<OrderStatus>;
    reason: string | null;
    creditCents: number | null;
    requestedBy: string | null;
    createdAt: Date;
    decidedAt: Date | null;
  };
  creditHolds: {
    lineId: string;
    creditCents: number;
    asOf: Date | null;
    overtakenCents: Generated<number[]>;
  };
}
