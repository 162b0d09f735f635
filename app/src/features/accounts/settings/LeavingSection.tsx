import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { call } from '../../../api/call';
import { endSession } from '../../../api/session';
import { useAction } from '../../../api/use-action';
import { useAudience } from '../../../navigation/audience';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/use-form';
import { QueryView } from '../../../ui/QueryView';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { PasswordField } from '../fields';
import { useAccount } from '../queries';
import { signOut } from '../sign-out';
import { SheetRow } from './SheetRow';

export function LeavingSection() {
  const { t } = useLingui();
  const isCustomer = useAudience() !== 'agent';
  return (
    <Section gap="xs">
      <Row icon={LogOut} title={t`Sign out`} onPress={signOut} />
      <SheetRow icon={MonitorSmartphone} title={t`Sign out everywhere`}>
        {() => <SignOutEverywhere />}
      </SheetRow>
      {isCustomer && (
        <SheetRow icon={UserRoundX} mood="danger" title={t`Delete my login`}>
          {() => <DeleteLogin />}
        </SheetRow>
      )}
    </Section>
  );
}

function SignOutEverywhere() {
  const { t } = useLingui();
  const action = useAction(() =>
    call('signOutEverywhere').map(() => endSession('signedOutEverywhere')),
  );
  return (
    <>
      <Text tone="muted">{t`This signs you out on every phone and browser, this one included.`}</Text>
      <SubmitButton form={{ ...action, submit: action.run }} label={t`End all sessions`} />
    </>
  );
}

function DeleteLogin() {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { password: '' },
    send: (body) => call('deleteLogin', { body }).map(() => endSession('loginDeleted')),
    fieldOf: { wrongPassword: 'password' },
  });
  return (
    <QueryView query={useAccount()}>
      {({ hasPassword }) => (
        <>
          <Text tone="muted">{t`This deletes your login and its settings for good. Lines, credit and invoices stay as they are, and you can register again.`}</Text>
          {hasPassword && <PasswordField form={form} name="password" />}
          <SubmitButton form={form} variant="danger" label={t`Delete for good`} />
        </>
      )}
    </QueryView>
  );
}
