import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { useIsCramped } from '../../ui/pane';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { InvoiceBadge } from './InvoiceBadge';

interface Props {
  invoice: Invoice;
  onPress: () => void;
}

export function InvoiceListItem({ invoice, onPress }: Props) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const separator = useIsWide() ? ' · ' : '\n';
  const issued = formatDate(invoice.issuedAt, 'date');
  const due = formatDate(invoice.dueAt, 'shortDay');

  return (
    <Row
      title={invoice.number}
      subtitle={invoice.amountCents > 0 ? issued + separator + t`Due ${due}` : issued}
      trailing={
        <Stack gap="xs" align={useIsCramped() ? 'flex-start' : 'flex-end'}>
          <Text variant="strong">{formatEuros(invoice.amountCents)}</Text>
          <InvoiceBadge invoice={invoice} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}
