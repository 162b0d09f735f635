import { useLingui } from '@lingui/react/macro';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { EntryScreen } from './EntryScreen';
import { SmsCodeSteps } from './SmsCodeSteps';

export default function SmsResetScreen() {
  const { t } = useLingui();
  return (
    <EntryScreen
      title={t`Reset your password`}
      intro={t`Confirm your company number by SMS, then choose a password.`}
    >
      <SmsCodeSteps sendCode={(phone) => call('sendCode', { body: { phone, purpose: 'reset' } })}>
        {(phone) => (
          <CodeAndPasswordForm
            label={t`Save and sign in`}
            send={(values) =>
              call('resetPassword', { body: { phone, ...values } }).map(beginSession)
            }
          />
        )}
      </SmsCodeSteps>
    </EntryScreen>
  );
}
