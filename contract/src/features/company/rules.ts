/** From this much of the shared pool, its managers are warned. */
export const POOL_LOW_PERCENT = 80;

export const paymentMethodKinds = ['directDebit', 'card', 'bankTransfer'] as const;
export type PaymentMethodKind = (typeof paymentMethodKinds)[number];
