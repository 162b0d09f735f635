import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { Input } from '@telecom/contract/schemas';
import { useState } from 'react';

import { call } from '../../api/call';
import { beginSession, useSession } from '../../api/session';
import { chooseOfferFamily, usePreferences } from '../../device/preferences';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EntryScreen } from './EntryScreen';
import { EmailField, PasswordField, PhoneField } from './fields';

export default function SignInScreen() {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  const [role, setRole] = useState('employee');
  const family = usePreferences((state) => state.offerFamily ?? '');
  const hasExpired = useSession((state) => state.hasExpired);

  return (
    <EntryScreen title={t`Sign in`}>
      {hasExpired && <Notice mood="accent" text={describeFailure('unauthenticated')} />}
      <Segmented
        label={t`Sign in as`}
        choices={[
          { value: 'employee', label: t`Employee` },
          { value: 'manager', label: t`Manager` },
        ]}
        value={role}
        onChange={setRole}
      />
      {role === 'employee' ? <EmployeeSignIn /> : <ManagerSignIn />}
      <Prompt
        text={t`Offer family ${family}`}
        label={t`Change`}
        onPress={() => chooseOfferFamily(null)}
      />
    </EntryScreen>
  );
}

function signIn(body: Input<'signInWithPassword'>['body']) {
  const headers = { 'device-key': usePreferences.getState().deviceKey };
  return call('signInWithPassword', { body, headers }).map(beginSession);
}

function EmployeeSignIn() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const form = useForm({
    defaultValues: { phone: '', password: '' },
    send: (values) => signIn(values),
  });
  return (
    <>
      <PhoneField form={form} name="phone" />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t`Sign in`} />
      <Button
        variant="secondary"
        label={t`Use an SMS code`}
        onPress={() => navigation.navigate('CodeSignIn')}
      />
      <Prompt
        text={t`First time here?`}
        label={t`Register`}
        onPress={() => navigation.navigate('Register')}
      />
    </>
  );
}

function ManagerSignIn() {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { email: '', password: '' },
    send: (values) => signIn(values),
  });
  return (
    <>
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" />
      <SubmitButton form={form} label={t`Sign in`} />
    </>
  );
}

function Prompt({ text, label, onPress }: { text: string; label: string; onPress: () => void }) {
  return (
    <Stack row wrap justify="center">
      <Text tone="muted">{text}</Text>
      <Button variant="quiet" label={label} onPress={onPress} />
    </Stack>
  );
}
