import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { formatEuros } from '@telecom/contract/money';

import { apiQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import { useFormatDate } from '../../i18n/use-format-date';

/** A manager goes through many lines, so their menu names the options and the latest top-up. */
export function useMenuNotes(lineId: string) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const enabled = useUser().role === 'manager';
  const params = { lineId };
  const query = { status: 'succeeded', limit: 1 } as const;
  const plan = useQuery({ ...apiQuery('getPlan', { params }), enabled }).data;
  const topUp = useQuery({ ...apiQuery('listTopUps', { params, query }), enabled }).data?.items[0];

  // A disabled query still gives what another screen has read, however old.
  if (!enabled) return {};
  const names = plan?.options.map(({ name }) => name).join(', ');
  const amount = topUp && formatEuros(topUp.amountCents);
  const day = topUp && formatDate(topUp.createdAt, 'date');
  return {
    options: names ? t`Options: ${names}` : undefined,
    topUps: amount && day && t`Latest: ${amount} on ${day}`,
  };
}
