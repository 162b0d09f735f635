import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import type { ScreenProps } from '../../navigation/screen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/Notice';
import { EntryScreen } from './EntryScreen';
import { CodeField, ConsentField } from './fields';
import { SmsCodeSteps } from './SmsCodeSteps';

export default function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  return (
    <EntryScreen
      title={t`Sign in by SMS`}
      intro={t`No password needed: we text a code to your company number.`}
    >
      {route.params?.after === 'automatic' && (
        <Notice mood="muted" text={describeFailure('numberNotRecognised')} />
      )}
      <SmsCodeSteps sendCode={(phone) => call('sendCode', { body: { phone, purpose: 'signIn' } })}>
        {(phone) => <CodeForm phone={phone} />}
      </SmsCodeSteps>
    </EntryScreen>
  );
}

function CodeForm({ phone }: { phone: string }) {
  const { t } = useLingui();
  // Only a right code reveals that the number has no login yet.
  const [needsConsent, setNeedsConsent] = useState(false);
  const form = useForm({
    defaultValues: { code: '', consent: false },
    send: (values) =>
      call('signInWithCode', { body: { phone, ...values } })
        .map(beginSession)
        .orTee(({ code }) => code === 'consentRequired' && setNeedsConsent(true)),
    fieldOf: { wrongCode: 'code', consentRequired: 'consent' },
  });
  return (
    <>
      <CodeField form={form} name="code" />
      {needsConsent && <ConsentField form={form} name="consent" />}
      <SubmitButton form={form} label={t`Sign in`} />
    </>
  );
}
