import { useLingui } from '@lingui/react/macro';
import { useInfiniteQuery } from '@tanstack/react-query';
import { invoiceCategories } from '@telecom/contract/features/invoices/rules';
import { formatEuros } from '@telecom/contract/money';
import SearchX from 'lucide-react-native/icons/search-x';

import { pagedQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/screen';
import { Chips } from '../../ui/Chips';
import { SearchInput } from '../../ui/form/SearchInput';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { describeLine } from '../holders/describe';
import { useInvoice } from './queries';
import { RowsNotice } from './RowsNotice';
import { categoryNames, invoiceTitle } from './words';

export function InvoiceRowsScreen({ route: { params }, navigation }: ScreenProps<'InvoiceRows'>) {
  const { t } = useLingui();
  const { invoiceId } = params;
  const category = invoiceCategories.find((known) => known === params.category);
  const q = typeof params.q === 'string' ? params.q : '';
  const separator = useIsWide() ? ' · ' : '\n';
  const { data: invoice } = useInvoice(invoiceId);
  const rows = useInfiniteQuery(
    pagedQuery('listInvoiceRows', { params: { invoiceId }, query: { category, q } }),
  );
  const choices = (invoice?.categories ?? []).map(({ category: value }) => ({
    value,
    label: t(categoryNames[value]),
  }));

  return (
    <Screen
      fixed
      refreshable
      width="reading"
      title={t`Items, before VAT`}
      subtitle={invoice && t(invoiceTitle(invoice))}
    >
      <SearchInput
        label={t`Search by name or number`}
        defaultValue={q}
        onSearch={(text) => navigation.setParams({ q: text || undefined })}
      />
      <Chips
        scrolls
        label={t`Category`}
        choices={[{ value: undefined, label: t`All items` }, ...choices]}
        value={category}
        onChange={(chosen) => navigation.setParams({ category: chosen })}
      />
      <PagedList
        query={rows}
        header={invoice && <RowsNotice invoice={invoice} />}
        empty={
          <Message
            icon={SearchX}
            title={t`No items found`}
            text={q ? t`Try a shorter search.` : undefined}
          />
        }
      >
        {({ line, description, netCents, category: ofRow }) => (
          <Row
            title={description}
            subtitle={[
              line ? describeLine(line.number, line.holderName) : t`Company`,
              t(categoryNames[ofRow]),
            ].join(separator)}
            trailing={<Text variant="strong">{formatEuros(netCents)}</Text>}
            onPress={line ? () => navigation.navigate('Line', { lineId: line.id }) : undefined}
          />
        )}
      </PagedList>
    </Screen>
  );
}
