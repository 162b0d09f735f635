import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { Stack } from '../../ui/Stack';
import type { Column } from '../../ui/TableRow';
import { Text } from '../../ui/Text';
import { InvoiceBadge } from './InvoiceBadge';

export function useInvoiceColumns(): Column<Invoice, never>[] {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  return [
    {
      title: t`Invoice`,
      flex: 5,
      cell: ({ number, issuedAt }) => (
        <Stack grow>
          <Text variant="strong">{number}</Text>
          <Text variant="caption" tone="muted">
            {formatDate(issuedAt, 'date')}
          </Text>
        </Stack>
      ),
    },
    {
      title: t`Due date`,
      flex: 4,
      cell: ({ amountCents, dueAt }) =>
        amountCents > 0 && <Text variant="caption">{formatDate(dueAt, 'date')}</Text>,
    },
    {
      title: t`Amount`,
      flex: 4,
      isNumeric: true,
      cell: ({ amountCents }) => <Text variant="strong">{formatEuros(amountCents)}</Text>,
    },
    { title: t`Status`, flex: 5, cell: (invoice) => <InvoiceBadge invoice={invoice} /> },
  ];
}
