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
import { AskInChat } from '../chat/AskInChat';
import { DifferenceSection } from '../spend/DifferenceSection';
import { useDifference } from '../spend/queries';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceBadge } from './InvoiceBadge';
import { InvoiceBreakdown } from './InvoiceBreakdown';
import { useInvoice, useInvoiceFiles, useSends } from './queries';
import { SendAction } from './SendAction';
import { SendHistory } from './SendHistory';
import { invoiceTitle } from './words';

interface Props {
  invoiceId: string;
  hasTitle?: boolean;
  startsSending?: boolean;
}

export function InvoiceDetail({ invoiceId, hasTitle, startsSending }: Props) {
  const { t } = useLingui();
  // Asked for here, so that none waits for the invoice.
  const files = useInvoiceFiles(invoiceId);
  const sends = useSends(invoiceId);
  const difference = useDifference(invoiceId);

  return (
    <QueryView query={useInvoice(invoiceId)} loading={<Skeleton heights={[210, 48, 320]} />}>
      {(invoice) => (
        <>
          <Headline invoice={invoice} hasTitle={hasTitle} />
          <InvoiceActions invoiceId={invoiceId} files={files}>
            {(hasXml) => (
              <SendAction
                invoice={invoice}
                hasXml={hasXml}
                sends={sends.data}
                startsOpen={startsSending}
              />
            )}
          </InvoiceActions>
          {invoice.status === 'overdue' && (
            <AskInChat question={t`Need help paying this invoice?`} />
          )}
          <SendHistory query={sends} />
          <DifferenceSection invoiceId={invoiceId} query={difference} />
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
