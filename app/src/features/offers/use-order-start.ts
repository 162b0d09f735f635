import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { useFormatDate } from '../../i18n/use-format-date';

/** When an order takes effect: billing applies it as it confirms it, not at the next renewal. */
export function useOrderStart(): string {
  const { t } = useLingui();
  const [openedAt] = useState(Date.now);
  const day = useFormatDate()(openedAt, 'shortDay');
  return t`Today, ${day}, once confirmed`;
}
