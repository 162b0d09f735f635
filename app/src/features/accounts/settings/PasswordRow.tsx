import { useLingui } from '@lingui/react/macro';
import KeyRound from 'lucide-react-native/icons/key-round';

import { call } from '../../../api/call';
import { endSession } from '../../../api/session';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useForm } from '../../../ui/form/use-form';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/Toast';
import { NewPasswordField, PasswordField } from '../fields';
import { useAccount } from '../queries';
import { WithPassword } from '../WithPassword';
import { SheetRow } from './SheetRow';

export function PasswordRow() {
  const { t } = useLingui();
  const hasNone = useAccount().data?.hasPassword === false;
  return (
    <SheetRow icon={KeyRound} title={hasNone ? t`Set a password` : t`Change password`}>
      {(close) => (
        <WithPassword
          onSet={() => {
            close();
            showToast(t`Your password is set.`);
          }}
        >
          <ChangeForm />
        </WithPassword>
      )}
    </SheetRow>
  );
}

function ChangeForm() {
  const { t } = useLingui();
  const form = useForm({
    defaultValues: { password: '', newPassword: '' },
    send: (body) => call('changePassword', { body }).map(() => endSession('passwordChanged')),
    fieldOf: {
      wrongPassword: 'password',
      weakPassword: 'newPassword',
      commonPassword: 'newPassword',
    },
  });
  return (
    <>
      <Text tone="muted">{t`You will sign in again with the new one, here and on your other devices.`}</Text>
      <PasswordField form={form} name="password" label={t`Current password`} />
      <NewPasswordField form={form} name="newPassword" />
      <SubmitButton form={form} label={t`Save the new password`} />
    </>
  );
}
