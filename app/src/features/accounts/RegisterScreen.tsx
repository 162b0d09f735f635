import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { CodeField, ConsentField, NewPasswordField } from './fields';
import { SmsEntryScreen } from './SmsEntryScreen';

export function RegisterScreen() {
  const { t } = useLingui();
  return (
    <SmsEntryScreen
      purpose="register"
      title={t`Register`}
      intro={t`Confirm your company number by SMS, then choose a password.`}
    >
      {(phone) => <RegisterForm phone={phone} />}
    </SmsEntryScreen>
  );
}

function RegisterForm({ phone }: { phone: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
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
      {form.failure?.code === 'alreadyRegistered' && (
        <Button
          variant="secondary"
          label={t`Sign in`}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      )}
    </>
  );
}
