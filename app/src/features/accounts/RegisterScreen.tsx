import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { EntryScreen } from './EntryScreen';
import { CodeField, ConsentField, NewPasswordField } from './fields';
import { SmsCodeSteps } from './SmsCodeSteps';

export default function RegisterScreen() {
  const { t } = useLingui();
  return (
    <EntryScreen
      title={t`Register`}
      intro={t`Confirm your company number by SMS, then choose a password.`}
    >
      <SmsCodeSteps
        sendCode={(phone) => call('sendCode', { body: { phone, purpose: 'register' } })}
      >
        {(phone) => <RegisterForm phone={phone} />}
      </SmsCodeSteps>
    </EntryScreen>
  );
}

function RegisterForm({ phone }: { phone: string }) {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { code: '', password: '', consent: false },
    send: (values) => call('register', { body: { phone, ...values } }).map(beginSession),
    fieldOf: { wrongCode: 'code', weakPassword: 'password', commonPassword: 'password' },
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <NewPasswordField form={form} name="password" />
      <ConsentField form={form} name="consent" />
      <SubmitButton form={form} label={t`Create my login`} />
    </>
  );
}
