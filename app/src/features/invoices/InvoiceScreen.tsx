import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '../../navigation/screen';
import { Screen } from '../../ui/Screen';
import { InvoiceDetail } from './InvoiceDetail';
import { useInvoice } from './queries';
import { invoiceTitle } from './words';

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>) {
  const { t } = useLingui();
  const { invoiceId, start } = route.params;
  const { data: invoice } = useInvoice(invoiceId);
  const [startsSending] = useState(start === 'send');
  // Left in the URL, it would offer to send the invoice again after a reload.
  useEffect(() => start && navigation.setParams({ start: undefined }), [navigation, start]);

  return (
    <Screen refreshable width="reading" title={invoice ? t(invoiceTitle(invoice)) : t`Invoice`}>
      <InvoiceDetail key={invoiceId} invoiceId={invoiceId} startsSending={startsSending} />
    </Screen>
  );
}
