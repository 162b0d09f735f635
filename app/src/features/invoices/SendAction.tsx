import { useLingui } from '@lingui/react/macro';
import type { Invoice, InvoiceSend } from '@telecom/contract/features/invoices/schemas';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useEffectEvent, useState } from 'react';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { randomId } from '../../device/random-id';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/form/Checkbox';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/Toast';
import { RecipientsField } from './RecipientsField';
import { useRecipients } from './use-recipients';
import { invoiceTitle } from './words';

interface Props {
  invoice: Invoice;
  hasXml: boolean;
  sends: InvoiceSend[] | undefined;
  startsOpen?: boolean;
}

/** The recipients are kept here, so that closing the sheet loses none of them. */
export function SendAction({ invoice, hasXml, sends, startsOpen = false }: Props) {
  const { t } = useLingui();
  const recipients = useRecipients();
  const [withExport, setWithExport] = useState(false);
  const confirmOnceSent = useSentToast(sends);
  // One key until a send is answered: trying again after a lost reply mails nobody twice.
  const [attemptKey, setAttemptKey] = useState(randomId);
  const [isOpen, setOpen] = useState(startsOpen);
  const close = () => setOpen(false);

  const action = useAction((addresses: string[]) =>
    call('sendInvoice', {
      params: { invoiceId: invoice.id },
      headers: { 'idempotency-key': attemptKey },
      body: { recipients: addresses, withExport },
    }).map((send) => {
      confirmOnceSent(send.id);
      recipients.clear();
      setAttemptKey(randomId());
      close();
    }),
  );

  function submit() {
    const addresses = recipients.finish();
    if (addresses) void action.run(addresses);
  }

  return (
    <>
      <Button needsNetwork icon={Send} label={t`Send`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t`Send by e-mail`} onClose={close}>
          <Row
            icon={Paperclip}
            title={t(invoiceTitle(invoice))}
            subtitle={hasXml ? t`PDF and e-invoice (XML) attached` : t`PDF attached`}
          />
          <RecipientsField recipients={recipients} onSubmit={submit} />
          <Checkbox
            label={t`Also attach the Excel file by cost centre and by line`}
            checked={withExport}
            onChange={setWithExport}
          />
          <SubmitButton
            form={{ ...action, submit }}
            label={t`Send`}
            disabled={recipients.hasTooMany}
          />
        </Sheet>
      )}
    </>
  );
}

/** The toast waits until the mail server has taken the mail for every recipient. */
function useSentToast(sends: Props['sends']) {
  const { t } = useLingui();
  const [awaitedId, setAwaitedId] = useState<string>();
  const sentId = sends?.find(({ id, status }) => id === awaitedId && status === 'sent')?.id;
  const confirm = useEffectEvent(() => showToast(t`Invoice sent`));

  useEffect(() => {
    if (sentId) confirm();
  }, [sentId]);
  return setAwaitedId;
}
