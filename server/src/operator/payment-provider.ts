export interface PaymentProvider {
  createSession(): Promise<void>;
  charge(): Promise<void>;
  statusOf(): Promise<void>;
  verifyCallback(): Promise<void>;
  refund(): Promise<void>;
}
