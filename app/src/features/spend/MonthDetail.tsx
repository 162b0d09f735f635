import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { formatEuros } from '@telecom/contract/money';

import { call } from '../../api/call';
import { useFormatDate } from '../../i18n/use-format-date';
import { Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { InvoiceListItem } from '../invoices/InvoiceListItem';
import { ExportButton } from './ExportButton';
import type { NamedMonth } from './SpendChart';

export function MonthDetail({ month, parts, vatCents, totalCents, invoices }: NamedMonth) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const monthName = formatDate(`${month}-01`, 'month');
  const title = t`Billed in ${monthName}`;

  if (invoices.length === 0) {
    return (
      <Section title={title}>
        <Text tone="muted">{t`No invoice was issued in this month.`}</Text>
      </Section>
    );
  }
  return (
    <>
      <Section title={title}>
        <Stack>
          {invoices.map((invoice) => (
            <InvoiceListItem
              key={invoice.id}
              invoice={invoice}
              onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
            />
          ))}
        </Stack>
        <ExportButton createLink={() => call('exportMonth', { body: { month } })} />
      </Section>
      <Section>
        <Facts
          facts={[
            ...parts.map(({ name, netCents }): [string, string] => [name, formatEuros(netCents)]),
            [t`VAT`, vatCents !== 0 && formatEuros(vatCents)],
            [t`Total`, formatEuros(totalCents)],
          ]}
        />
      </Section>
    </>
  );
}
