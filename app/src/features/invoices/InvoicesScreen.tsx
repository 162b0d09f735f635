import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { invoiceStatuses, type InvoiceStatus } from '@telecom/contract/features/invoices/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';

import { pagedQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import type { ScreenProps } from '../../navigation/screen';
import { Chips } from '../../ui/Chips';
import { DetailPane } from '../../ui/DetailPane';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { useHasPane } from '../../ui/pane';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Table } from '../../ui/Table';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceListItem } from './InvoiceListItem';
import { useInvoiceColumns } from './use-invoice-columns';

export function InvoicesScreen({ route: { params }, navigation }: ScreenProps<'Invoices'>) {
  const { t } = useLingui();
  const { companyName } = useUser();
  const hasPane = useHasPane();
  const columns = useInvoiceColumns();

  const status = invoiceStatuses.find((known) => known === params?.status);
  const query = useInfiniteQuery(pagedQuery('listInvoices', { query: { status } }));
  const shownId = params?.invoiceId ?? query.data?.[0]?.id;
  const show = (invoiceId: string) => navigation.setParams({ invoiceId });
  const empty = <NoInvoices status={status} />;

  return (
    <Screen fixed refreshable title={t`Invoices`} subtitle={companyName}>
      <Chips<InvoiceStatus | undefined>
        scrolls
        label={t`Status`}
        choices={[
          { value: undefined, label: t({ message: 'All', context: 'invoices' }) },
          { value: 'unpaid', label: t`Unpaid` },
          { value: 'overdue', label: t({ message: 'Overdue', context: 'invoices' }) },
          { value: 'paid', label: t({ message: 'Paid', context: 'invoices' }) },
        ]}
        value={status}
        onChange={(chosen) => navigation.setParams({ status: chosen, invoiceId: undefined })}
      />
      {hasPane ? (
        <Stack row grow gap="xl" align="stretch">
          <Stack grow>
            <Table
              label={t`Invoices`}
              query={query}
              columns={columns}
              empty={empty}
              rowsKey={status ?? ''}
              openId={shownId}
              onOpen={({ id }) => show(id)}
            />
          </Stack>
          {shownId !== undefined && (
            // Once it is in use, a newer invoice must not take its place.
            <DetailPane
              key={shownId}
              label={t`Invoice`}
              onEnter={() => params?.invoiceId ?? show(shownId)}
            >
              <InvoiceDetail invoiceId={shownId} hasTitle />
            </DetailPane>
          )}
        </Stack>
      ) : (
        <PagedList
          key={status}
          query={query}
          empty={empty}
          groupOf={(invoice) => invoice.issuedAt.slice(0, 4)}
        >
          {(invoice) => (
            <InvoiceListItem
              invoice={invoice}
              onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
            />
          )}
        </PagedList>
      )}
    </Screen>
  );
}

function NoInvoices({ status }: { status: InvoiceStatus | undefined }) {
  const { t } = useLingui();
  switch (status) {
    case 'unpaid':
      return <Message icon={CircleCheck} mood="positive" title={t`No invoices to pay`} />;
    case 'overdue':
      return <Message icon={CircleCheck} mood="positive" title={t`No overdue invoices`} />;
    case 'paid':
      return <Message icon={FileText} title={t`No paid invoices yet`} />;
    default:
      return (
        <Message
          icon={FileText}
          title={t`No invoices issued yet`}
          text={t`Each one will appear here, ready to read, download and send.`}
        />
      );
  }
}
