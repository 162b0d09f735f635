import { useLingui } from '@lingui/react/macro';

import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { InvoiceDetail } from './InvoiceDetail';
import { useInvoice } from './queries';
import { invoiceTitle } from './words';

export default function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  const { t } = useLingui();
  const { invoiceId } = route.params;
  const { data: invoice } = useInvoice(invoiceId);
  return (
    <Screen refreshable width="reading" title={invoice ? t(invoiceTitle(invoice)) : t`Invoice`}>
      <InvoiceDetail key={invoiceId} invoiceId={invoiceId} />
    </Screen>
  );
}
