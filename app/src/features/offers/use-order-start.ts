import { useLingui } from '@lingui/react/macro';

import { useFormatDate } from '../../i18n/use-format-date';

/**
 * When an order takes effect: billing applies it as it confirms it, not at the next renewal.
 * `today` is the server's, since the device's clock may be wrong.
 */
export function useOrderStart(today: string | undefined): string {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  if (!today) return t`Today, once confirmed`;
  const day = formatDate(today, 'shortDay');
  return t`Today, ${day}, once confirmed`;
}
