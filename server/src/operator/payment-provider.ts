import type { Card } from '@telecom/contract/features/top-ups/card';
import type { PaymentFailure } from '@telecom/contract/features/top-ups/rules';

/**
 * `succeeded` and `failed` are final. `failed` promises that nothing was taken and nothing can be;
 * whatever is less certain is `pending`.
 */
export type PaymentState =
  | { status: 'pending'; /** Where the bank wants approval (3-D Secure). */ approvalUrl?: string }
  | { status: 'succeeded'; amountCents: number; transactionId: string }
  | { status: 'failed'; reason: PaymentFailure; transactionId?: string };

export interface PaymentNotice {
  sessionId: string;
  state: PaymentState;
}

export interface PaymentProvider {
  /** Takes no money. A session that is never charged or approved must expire, as `failed`. */
  createSession(amountCents: number): Promise<{ sessionId: string }>;
  /** Called at most once for a session. An error means that the outcome is unknown. */
  charge(sessionId: string, method: Card): Promise<PaymentState>;
  statusOf(sessionId: string): Promise<PaymentState>;
  /** Reads a request to `POST /api/payments/callback`. Null unless the gateway really sent it. */
  verifyCallback(request: {
    bytes: Uint8Array;
    headers: Record<string, string | string[] | undefined>;
  }): Promise<PaymentNotice | null>;
  /** Gives back all that the session took. It may be called again, and must take effect once. */
  refund(sessionId: string): Promise<void>;
}
