import { useLingui } from '@lingui/react/macro';
import type { Invoice } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';

import { useFormatDate } from '../../i18n/use-format-date';
import { Facts } from '../../ui/Facts';
import { Figure } from '../../ui/Figure';
import { QueryView } from '../../ui/QueryView';
import { DeepPanel } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DifferenceSection } from '../spend/DifferenceSection';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceBreakdown } from './InvoiceBreakdown';
import { useInvoice } from './queries';
import { SendHistory } from './SendHistory';
import { invoiceTitle } from './words';

export function InvoiceDetail({ invoiceId, hasTitle }: { invoiceId: string; hasTitle?: boolean }) {
  return (
    <QueryView query={useInvoice(invoiceId)} loading={<Skeleton heights={[210, 48, 320]} />}>
      {(invoice) => (
        <>
          <Headline invoice={invoice} hasTitle={hasTitle} />
          <InvoiceActions invoice={invoice} />
          <SendHistory invoiceId={invoiceId} />
          <DifferenceSection invoiceId={invoiceId} />
          <InvoiceBreakdown invoice={invoice} />
        </>
      )}
    </QueryView>
  );
}

function Headline({ invoice, hasTitle }: { invoice: Invoice; hasTitle?: boolean }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  return (
    <DeepPanel>
      {hasTitle && (
        <Text variant="heading" level={2}>
          {t(invoiceTitle(invoice))}
        </Text>
      )}
      <Stack row wrap gap="sm" align="flex-start">
        <Figure large label={t`Total, VAT included`} value={formatEuros(invoice.amountCents)} />
        <InvoiceBadge invoice={invoice} />
      </Stack>
      <Facts
        facts={[
          [t`Issue date`, formatDate(invoice.issuedAt, 'date')],
          [t`Due date`, invoice.amountCents > 0 && formatDate(invoice.dueAt, 'date')],
        ]}
      />
    </DeepPanel>
  );
}
