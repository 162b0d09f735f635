import { useLingui } from '@lingui/react/macro';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import { useState } from 'react';

import { call } from '../../api/call';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CodeField } from '../accounts/fields';
import { SmsCodeSteps } from '../accounts/SmsCodeSteps';

export function AddSimSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const step = useState<string>();
  return (
    <Sheet title={t`Add SIM`} onClose={onClose}>
      <Text tone="muted">{t`We text a code to the SIM that you add, so keep it at hand.`}</Text>
      <SmsCodeSteps
        step={step}
        sendCode={(phone) => call('sendLinkCode', { body: { phone } })}
        news={(number) =>
          t`If ${number} is an active line of your company, a code is on its way to it. It lasts ${CODE_LIFETIME_MINUTES} minutes.`
        }
      >
        {(phone) => <LinkForm phone={phone} onLinked={onClose} />}
      </SmsCodeSteps>
    </Sheet>
  );
}

function LinkForm({ phone, onLinked }: { phone: string; onLinked: () => void }) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { code: '' },
    send: ({ code }) => call('linkSim', { body: { phone, code } }).map(onLinked),
    fieldOf: { wrongCode: 'code' },
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <SubmitButton form={form} label={t`Link this SIM`} />
    </>
  );
}
