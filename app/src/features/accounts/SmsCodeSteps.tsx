import { useLingui } from '@lingui/react/macro';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import { formatPhone, toE164 } from '@telecom/contract/phone';
import type { ReactNode } from 'react';

import type { Attempt } from '../../api/use-attempt';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { AwaitedCode } from './AwaitedCode';
import { PhoneField } from './fields';
import type { CodeStep } from './use-code-step';

interface Props {
  step: CodeStep;
  sendCode: (phone: string) => Attempt;
  /** Says which numbers get a code, where not every customer's does. */
  news?: (number: string) => string;
  /** The form that takes the code. */
  children: (phone: string) => ReactNode;
}

/** Asks for a number and sends it a code; then offers to send another or to correct the number. */
export function SmsCodeSteps({ step: [sentTo, setSentTo], sendCode, news, children }: Props) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { phone: '' },
    send: ({ phone }) => sendCode(phone).map(() => setSentTo(toE164(phone) ?? phone)),
    fieldOf: { notMobileNumber: 'phone', simAlreadyLinked: 'phone' },
  });

  if (!sentTo) {
    return (
      <>
        <PhoneField form={form} name="phone" />
        <SubmitButton form={form} label={t`Send the code`} />
      </>
    );
  }

  const number = formatPhone(sentTo);
  return (
    <AwaitedCode
      news={
        news?.(number) ??
        t`If ${number} is one of our business lines, a code is on its way by SMS. It lasts ${CODE_LIFETIME_MINUTES} minutes.`
      }
      recipient={number}
      sendAgain={() => sendCode(sentTo)}
      change={{ label: t`Change number`, onPress: () => setSentTo(undefined) }}
    >
      {children(sentTo)}
    </AwaitedCode>
  );
}
