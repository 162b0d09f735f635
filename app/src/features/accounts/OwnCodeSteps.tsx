import { useLingui } from '@lingui/react/macro';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import { formatPhone } from '@telecom/contract/phone';
import type { Input } from '@telecom/contract/schemas';
import { useState, type ReactNode } from 'react';

import { call } from '../../api/call';
import { useUser } from '../../api/session';
import { useAction } from '../../api/use-action';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Text } from '../../ui/Text';
import { AwaitedCode } from './AwaitedCode';

interface Props {
  purpose: Input<'sendOwnCode'>['body']['purpose'];
  /** Why a code is needed. */
  intro: string;
  /** The form that takes the code. */
  children: ReactNode;
}

/** Sends a code to the signed-in employee's own SIM. */
export function OwnCodeSteps({ purpose, intro, children }: Props) {
  const { t } = useLingui();
  const number = formatPhone(useUser().phone ?? '');
  const [isSent, setSent] = useState(false);
  const sendCode = () => call('sendOwnCode', { body: { purpose } }).map(() => setSent(true));
  const send = useAction(sendCode);

  if (!isSent) {
    return (
      <>
        <Text tone="muted">{intro}</Text>
        <SubmitButton form={{ ...send, submit: send.run }} label={t`Text a code to ${number}`} />
      </>
    );
  }
  return (
    <AwaitedCode
      news={t`A code is on its way to ${number}. It lasts ${CODE_LIFETIME_MINUTES} minutes.`}
      recipient={number}
      sendAgain={sendCode}
    >
      {children}
    </AwaitedCode>
  );
}
