import { useLingui } from '@lingui/react/macro';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import { formatPhone, toE164 } from '@telecom/contract/phone';
import { useState, type ReactNode } from 'react';

import { useAction, type Attempt } from '../../api/use-action';
import { Button } from '../../ui/Button';
import { FailureNotice, SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { PhoneField } from './fields';

interface Props {
  sendCode: (phone: string) => Attempt;
  /** The form that takes the code. */
  children: (phone: string) => ReactNode;
}

/** Asks for a number and sends it a code; then offers to send another or to correct the number. */
export function SmsCodeSteps({ sendCode, children }: Props) {
  const { t } = useLingui();
  const [sent, setSent] = useState<{ phone: string; again: boolean }>();
  const send = (phone: string, again: boolean) =>
    sendCode(phone).map(() => setSent({ phone, again }));
  const resend = useAction((phone: string) => send(phone, true));
  const form = useForm({
    defaultValues: { phone: '' },
    send: ({ phone }) => send(toE164(phone) ?? phone, false),
    fieldOf: { notMobileNumber: 'phone' },
  });

  if (!sent) {
    return (
      <>
        <PhoneField form={form} name="phone" />
        <SubmitButton form={form} label={t`Send the code`} />
      </>
    );
  }

  const number = formatPhone(sent.phone);
  const news = sent.again
    ? t`Another code is on its way to ${number}. Either one works.`
    : t`If ${number} is one of our business lines, a code is on its way by SMS. It lasts ${CODE_LIFETIME_MINUTES} minutes.`;
  return (
    <>
      <Notice mood="accent" text={news} />
      {children(sent.phone)}
      <FailureNotice failure={resend.failure} />
      <Stack row wrap justify="center">
        <Button
          variant="quiet"
          label={t`Send it again`}
          busy={resend.isBusy}
          onPress={() => resend.run(sent.phone)}
        />
        <Button variant="quiet" label={t`Change number`} onPress={() => setSent(undefined)} />
      </Stack>
    </>
  );
}
