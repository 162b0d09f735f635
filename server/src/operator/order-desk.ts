import type { OrderType } from '@telecom/contract/features/orders/rules';

export interface SubmittedOrder {
  id: string;
  type: OrderType;
  lineId: string;
  /** Billing's id of the offer or option; for a credit, of its top-up; for a SIM, of its line. */
  targetId: string;
  /** Null unless it is a credit. */
  amountCents: number | null;
  /** The last day of an option that is added for a limited time, as `YYYY-MM-DD`. */
  endsOn: string | null;
}

export interface OrderDesk {
  /**
   * Resolves once billing has stored the order. The same `id` may come again, and must take effect
   * once. The outcome, a refusal included, comes later as an `orders` record of the feed.
   */
  submitOrder(order: SubmittedOrder): Promise<void>;
}
