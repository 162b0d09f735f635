import { msg } from '@lingui/core/macro';

export const orderNames = {
  changeOffer: msg`Offer change`,
  addOption: msg`Activation`,
  removeOption: msg`Deactivation`,
};

export const orderStatuses = {
  pending: { label: msg({ message: 'Pending', context: 'order' }), mood: 'warning' },
  done: { label: msg({ message: 'Done', context: 'order' }), mood: 'positive' },
  rejected: { label: msg({ message: 'Rejected', context: 'order' }), mood: 'danger' },
} as const;
