import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';

import { pagedQuery } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { InvoiceListItem } from './InvoiceListItem';

interface Props {
  title: string;
  onChoose: (invoiceId: string) => void;
  /** Also called before `onChoose`. */
  onClose: () => void;
}

export function InvoicePicker({ title, onChoose, onClose }: Props) {
  const { t } = useLingui();
  const query = useInfiniteQuery(pagedQuery('listInvoices', { query: { limit: 4 } }));
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack>
        <QueryView
          query={query}
          empty={<Message icon={FileText} title={t`No invoices issued yet`} />}
        >
          {(invoices) =>
            invoices.map((invoice) => (
              <InvoiceListItem
                key={invoice.id}
                invoice={invoice}
                onPress={() => {
                  onClose();
                  onChoose(invoice.id);
                }}
              />
            ))
          }
        </QueryView>
      </Stack>
      {query.hasNextPage && (
        <Button
          needsNetwork
          variant="quiet"
          label={t`Show more`}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
