import { useLingui } from '@lingui/react/macro';
import { isEmail } from '@telecom/contract/email';
import { CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { AwaitedCode } from './AwaitedCode';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { EntryScreen } from './EntryScreen';
import { EmailField } from './fields';
import { useCodeStep } from './use-code-step';

export function MailResetScreen() {
  const { t } = useLingui();
  const [email, setEmail] = useCodeStep(isEmail);
  const sendCode = (to: string) => call('sendResetMail', { body: { email: to } });
  const form = useForm({
    defaultValues: { email: '' },
    send: ({ email: typed }) => sendCode(typed.trim()).map(() => setEmail(typed.trim())),
  });

  return (
    <EntryScreen
      title={t`Reset your password`}
      intro={
        email ? undefined : t`Confirm your e-mail address with a code, then choose a password.`
      }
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
