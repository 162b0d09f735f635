import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ErrorCode } from '@telecom/contract/errors';

import { orderStatuses } from '../offers/order-words';

export const outcomes = {
  ...orderStatuses,
  skipped: { label: msg`Left out`, mood: 'muted' },
} as const;

export const outcomeGroups = {
  pending: orderStatuses.pending.label,
  done: msg({ message: 'Done', context: 'lines' }),
  rejected: msg({ message: 'Rejected', context: 'lines' }),
  skipped: msg({ message: 'Left out', context: 'lines' }),
};

const obstacles: { [Code in ErrorCode]?: MessageDescriptor } = {
  lineNotMobile: msg`Not a mobile line`,
  lineNotActive: msg`Line not active`,
  otherOrderPending: msg`An earlier request is pending`,
  optionAlreadyActive: msg`Option already active`,
  optionNotActive: msg`Option not active`,
};

export function obstacleName(code: ErrorCode): MessageDescriptor {
  return obstacles[code] ?? outcomes.skipped.label;
}
