import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { SmsEntryScreen } from './SmsEntryScreen';

export function SmsResetScreen() {
  const { t } = useLingui();
  return (
    <SmsEntryScreen
      purpose="reset"
      title={t`Reset your password`}
      intro={t`Confirm your company number by SMS, then choose a password.`}
    >
      {(phone) => (
        <CodeAndPasswordForm
          label={t`Save and sign in`}
          send={(values) => call('resetPassword', { body: { phone, ...values } }).map(beginSession)}
        />
      )}
    </SmsEntryScreen>
  );
}
