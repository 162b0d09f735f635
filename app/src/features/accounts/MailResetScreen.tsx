import { useLingui } from '@lingui/react/macro';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import { useState } from 'react';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { AwaitedCode } from './AwaitedCode';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { EntryScreen } from './EntryScreen';
import { EmailField } from './fields';

export default function MailResetScreen() {
  const { t } = useLingui();
  const [email, setEmail] = useState<string>();
  const sendCode = (to: string) =>
    call('sendResetMail', { body: { email: to } }).map(() => setEmail(to));
  const form = useForm({
    defaultValues: { email: '' },
    send: (values) => sendCode(values.email.trim()),
  });

  return (
    <EntryScreen
      title={t`Reset your password`}
      intro={t`Confirm your e-mail address with a code, then choose a password.`}
    >
      {email ? (
        <AwaitedCode
          news={t`If ${email} has a login, a code is on its way by e-mail. It lasts ${CODE_LIFETIME_MINUTES} minutes.`}
          recipient={email}
          sendAgain={() => sendCode(email)}
          change={{ label: t`Change address`, onPress: () => setEmail(undefined) }}
        >
          <CodeAndPasswordForm
            label={t`Save and sign in`}
            send={(values) =>
              call('resetPassword', { body: { email, ...values } }).map(beginSession)
            }
          />
        </AwaitedCode>
      ) : (
        <>
          <EmailField form={form} name="email" />
          <SubmitButton form={form} label={t`Send the code`} />
        </>
      )}
    </EntryScreen>
  );
}
