import { useLingui } from '@lingui/react/macro';
import type { LineSort } from '@telecom/contract/features/lines/rules';
import type { LineRow } from '@telecom/contract/features/lines/schemas';
import { formatPhone } from '@telecom/contract/phone';

import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import type { Column } from '../../ui/TableRow';
import { Text } from '../../ui/Text';
import { Tick } from '../../ui/Tick';
import { kindIcons } from './kind-icons';
import { LineStatusBadge } from './LineStatus';

export function useLineColumns(isSelected?: (id: string) => boolean): Column<LineRow, LineSort>[] {
  const { t } = useLingui();
  return [
    {
      title: t`Number`,
      flex: 5,
      sort: 'number',
      cell: ({ id, kind, number }) => (
        <>
          {isSelected ? (
            <Tick checked={isSelected(id)} />
          ) : (
            <Icon icon={kindIcons[kind]} tone="accent" size={20} />
          )}
          <Text variant="strong">{formatPhone(number)}</Text>
        </>
      ),
    },
    {
      title: t`Holder`,
      flex: 5,
      sort: 'holder',
      cell: ({ holderName, costCentre }) => (
        <Stack grow>
          {holderName !== null && <Text numberOfLines={2}>{holderName}</Text>}
          {costCentre !== null && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {costCentre}
            </Text>
          )}
        </Stack>
      ),
    },
    {
      title: t`Offer`,
      flex: 4,
      sort: 'offer',
      cell: ({ offerName }) => <Text variant="caption">{offerName}</Text>,
    },
    {
      title: t`Status`,
      flex: 4,
      sort: 'status',
      cell: ({ status }) => <LineStatusBadge status={status} />,
    },
  ];
}
