export const paymentMethodKinds = ['directDebit', 'card', 'bankTransfer'] as const;
export type PaymentMethodKind = (typeof paymentMethodKinds)[number];
