import { useLingui } from '@lingui/react/macro';

import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { EntryScreen } from './EntryScreen';
import { EmailField, PasswordField } from './fields';
import { SessionEndNotice } from './SessionEndNotice';
import { signIn } from './sign-in';

export function AgentSignInScreen() {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { email: '', password: '' },
    send: (values) => signIn(values),
  });

  return (
    <EntryScreen title={t`Agent sign-in`} intro={t`For our support staff.`}>
      <SessionEndNotice />
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t`Sign in`} />
    </EntryScreen>
  );
}
