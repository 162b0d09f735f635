import { msg } from '@lingui/core/macro';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';

export const channelNames = {
  app: msg`In the app`,
  store: msg`In a store`,
  auto: msg`Automatic`,
};

const stages = {
  pending: {
    label: msg({ message: 'Pending', context: 'top-up' }),
    title: msg`Top-up in progress`,
    mood: 'warning',
  },
  succeeded: { label: msg`Succeeded`, title: msg`Top-up succeeded`, mood: 'positive' },
  failed: {
    label: msg({ message: 'Failed', context: 'top-up' }),
    title: msg`Top-up failed`,
    mood: 'danger',
  },
  refunded: { label: msg`Refunded`, title: msg`Top-up refunded`, mood: 'muted' },
} as const;

export function stageOf({ status, refundedAt }: TopUp) {
  const name = refundedAt ? 'refunded' : status;
  return { name, ...stages[name] } as const;
}

const reasons = {
  declined: msg`Your bank declined the payment. Nothing was charged.`,
  insufficientFunds: msg`The card does not have enough funds. Nothing was charged.`,
  cardExpired: msg`The card has expired. Nothing was charged.`,
  notApproved: msg`The payment was not approved with your bank. Nothing was charged.`,
  notCharged: msg`The payment was interrupted. Nothing was charged.`,
  creditRejected: msg`We could not add the credit to the line. We are refunding the card in full.`,
};

/** What a top-up's status leaves unsaid. Of other channels, billing tells only the status. */
export function explanationOf({ status, channel, failureReason, refundedAt, approvalUrl }: TopUp) {
  if (refundedAt)
    return msg`We could not add the credit to the line, so we refunded the card in full.`;
  if (failureReason) return reasons[failureReason];
  if (approvalUrl) return msg`Your bank asks you to approve this payment.`;
  if (status === 'pending' && channel === 'app') {
    return msg`We are waiting for the bank. You can close the app: there is no need to pay again.`;
  }
  return undefined;
}
