import { useLingui } from '@lingui/react/macro';

import { useFormatDate } from '../../i18n/use-format-date';

/** When an order takes effect: billing applies it as it confirms it, not at the next renewal. */
export function useOrderStart(today: string | number = Date.now()): string {
  const { t } = useLingui();
  const day = useFormatDate()(today, 'shortDay');
  return t`Today, ${day}, once confirmed`;
}
