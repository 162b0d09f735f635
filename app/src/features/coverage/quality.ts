import { msg } from '@lingui/core/macro';

export const qualityNames = {
  none: msg`No signal`,
  low: msg`Low`,
  good: msg`Good`,
  excellent: msg`Excellent`,
};
