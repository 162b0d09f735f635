import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { InvoiceCategory } from '@telecom/contract/features/invoices/rules';
import type { InvoiceSummary } from '@telecom/contract/features/invoices/schemas';
import { formatEuros } from '@telecom/contract/money';

import { call } from '../../api/call';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ExportButton } from '../spend/ExportButton';
import { RowsNotice } from './RowsNotice';
import { categoryNames } from './words';

export function InvoiceBreakdown({ invoice }: { invoice: InvoiceSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { id: invoiceId, categories, netCents, vatCents, amountCents } = invoice;
  const hasRows = categories.length > 0;
  const openRows = (category?: InvoiceCategory) =>
    navigation.navigate('InvoiceRows', { invoiceId, category });

  return (
    <Section
      title={t`Breakdown`}
      aside={hasRows && <Button variant="quiet" label={t`All items`} onPress={() => openRows()} />}
    >
      {hasRows ? (
        <Stack>
          {categories.map((total) => (
            <Row
              key={total.category}
              title={t(categoryNames[total.category])}
              trailing={<Text>{formatEuros(total.netCents)}</Text>}
              onPress={() => openRows(total.category)}
            />
          ))}
        </Stack>
      ) : (
        <Text tone="muted">{t`The items of this invoice are not available yet.`}</Text>
      )}
      <RowsNotice invoice={invoice} />
      <Facts
        facts={[
          [t`Net amount`, netCents !== null && formatEuros(netCents)],
          [t`VAT`, vatCents !== null && formatEuros(vatCents)],
          [t`Total`, formatEuros(amountCents)],
        ]}
      />
      <ExportButton createLink={() => call('exportInvoice', { params: { invoiceId } })} />
    </Section>
  );
}
