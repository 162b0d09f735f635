import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import { useAttempt } from '../../api/use-attempt';
import { chooseOfferFamily, usePreferences } from '../../device/preferences';
import type { ScreenProps } from '../../navigation/screen';
import { Button } from '../../ui/Button';
import { FailureNotice, SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { AutomaticLogin } from './AutomaticLogin';
import { EntryScreen } from './EntryScreen';
import { EmailField, PasswordField, PhoneField } from './fields';
import { openPortal } from './open-portal';
import { SessionEndNotice } from './SessionEndNotice';
import { signIn } from './sign-in';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>) {
  const { t } = useLingui();
  const lastRole = usePreferences((state) => state.role);
  const role = (route.params?.role ?? lastRole) === 'manager' ? 'manager' : 'employee';
  const family = usePreferences((state) => state.offerFamily ?? '');

  return (
    <EntryScreen title={t`Sign in`}>
      <SessionEndNotice />
      <Segmented
        label={t`Sign in as`}
        choices={[
          { value: 'employee', label: t`Employee` },
          { value: 'manager', label: t`Manager` },
        ]}
        value={role}
        onChange={(chosen) => navigation.setParams({ role: chosen })}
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
      <ForgotPassword screen="SmsReset" />
      <SubmitButton form={form} label={t`Sign in`} />
      <Prompt
        text={t`First time here?`}
        label={t`Register`}
        onPress={() => navigation.navigate('Register')}
      />
      <AutomaticLogin />
      <Button
        variant="secondary"
        icon={MessageSquareText}
        label={t`Use an SMS code`}
        onPress={() => navigation.navigate('CodeSignIn')}
      />
    </>
  );
}

function ManagerSignIn() {
  const { t } = useLingui();
  const family = usePreferences((state) => state.offerFamily);
  const portal = useAttempt(openPortal);
  const form = useForm({
    defaultValues: { email: '', password: '' },
    send: (values) => signIn(values),
  });
  return (
    <>
      <EmailField form={form} name="email" />
      <PasswordField form={form} name="password" />
      <ForgotPassword screen="MailReset" />
      <SubmitButton form={form} label={t`Sign in`} />
      <FailureNotice failure={portal.failure} />
      <Button
        variant="secondary"
        needsNetwork
        icon={ExternalLink}
        label={t`Register on the portal`}
        busy={portal.isBusy}
        onPress={() => family && portal.run(family)}
      />
    </>
  );
}

function ForgotPassword({ screen }: { screen: 'SmsReset' | 'MailReset' }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Stack align="flex-end" style={{ margin: -space.md }}>
      <Button
        variant="quiet"
        label={t`Forgot your password?`}
        onPress={() => navigation.navigate(screen)}
      />
    </Stack>
  );
}

function Prompt({ text, label, onPress }: { text: string; label: string; onPress: () => void }) {
  return (
    <Stack row wrap justify="center" style={{ marginVertical: -space.xs }}>
      <Text tone="muted">{text}</Text>
      <Button variant="quiet" label={label} onPress={onPress} />
    </Stack>
  );
}
