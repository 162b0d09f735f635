export const topUpAmountsCents = [500, 1000, 1500, 2500, 5000] as const;
export type TopUpAmountCents = (typeof topUpAmountsCents)[number];

export const topUpChannels = ['app', 'store', 'auto'] as const;
export type TopUpChannel = (typeof topUpChannels)[number];

export const topUpStatuses = ['pending', 'succeeded', 'failed'] as const;
export type TopUpStatus = (typeof topUpStatuses)[number];

/** Why the gateway took nothing. */
export const paymentFailures = [
  'declined',
  'insufficientFunds',
  'cardExpired',
  'notApproved',
  'notCharged',
] as const;
export type PaymentFailure = (typeof paymentFailures)[number];

export const failureReasons = [...paymentFailures, 'creditRejected'] as const;
export type FailureReason = (typeof failureReasons)[number];
