import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ErrorCode } from '@telecom/contract/errors';

export const outcomes = {
  pending: { label: msg({ message: 'Pending', context: 'order' }), mood: 'warning' },
  done: { label: msg({ message: 'Done', context: 'order' }), mood: 'positive' },
  rejected: { label: msg({ message: 'Rejected', context: 'order' }), mood: 'danger' },
  skipped: { label: msg`Left out`, mood: 'muted' },
} as const;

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
