import { useLingui } from '@lingui/react/macro';
import type { LineSort } from '@telecom/contract/features/lines/rules';
import type { LineRow } from '@telecom/contract/features/lines/schemas';
import { formatPhone } from '@telecom/contract/phone';

import { Icon } from '../../ui/Icon';
import type { Column } from '../../ui/TableRow';
import { Text } from '../../ui/Text';
import { kindIcons } from './kind-icons';
import { LineStatusBadge } from './LineStatus';

export function useLineColumns(): Column<LineRow, LineSort>[] {
  const { t } = useLingui();
  return [
    {
      title: t`Number`,
      flex: 5,
      sort: 'number',
      cell: ({ kind, number }) => (
        <>
          <Icon icon={kindIcons[kind]} tone="accent" size={20} />
          <Text variant="strong">{formatPhone(number)}</Text>
        </>
      ),
    },
    { title: t`Offer`, flex: 5, sort: 'offer', cell: ({ offerName }) => <Text>{offerName}</Text> },
    {
      title: t`Status`,
      flex: 4,
      sort: 'status',
      cell: ({ status }) => <LineStatusBadge status={status} />,
    },
  ];
}
