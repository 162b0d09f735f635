import { useLingui } from '@lingui/react/macro';
import { err, ok } from 'neverthrow';
import { useState } from 'react';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { useDescribeFailure } from '../../i18n/use-describe-failure';
import type { ScreenProps } from '../../navigation/screen';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useForm } from '../../ui/form/use-form';
import { Notice } from '../../ui/Notice';
import { ConsentSheet } from './ConsentSheet';
import { CodeField } from './fields';
import { SmsEntryScreen } from './SmsEntryScreen';

export function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>) {
  const { t } = useLingui();
  const describeFailure = useDescribeFailure();
  return (
    <SmsEntryScreen
      purpose="signIn"
      title={t`Sign in by SMS`}
      intro={t`No password needed: we text a code to your company number.`}
      notice={
        route.params?.after === 'automatic' && (
          <Notice mood="muted" text={describeFailure('numberNotRecognised')} />
        )
      }
    >
      {(phone) => <CodeForm phone={phone} />}
    </SmsEntryScreen>
  );
}

function CodeForm({ phone }: { phone: string }) {
  const { t } = useLingui();
  // Only a right code reveals that the number has no login yet.
  const [needsConsent, setNeedsConsent] = useState(false);
  const signIn = (code: string, consent: boolean) =>
    call('signInWithCode', { body: { phone, code, consent } }).map(beginSession);
  const form = useForm({
    defaultValues: { code: '' },
    send: ({ code }) =>
      signIn(code, false).orElse((error) =>
        error.code === 'consentRequired' ? ok(setNeedsConsent(true)) : err(error),
      ),
    fieldOf: { wrongCode: 'code' },
  });
  return (
    <>
      <CodeField form={form} name="code" />
      <SubmitButton form={form} label={t`Sign in`} />
      {needsConsent && (
        <ConsentSheet
          title={t`Your number is confirmed`}
          signIn={(consent) => signIn(form.getValues('code'), consent)}
          onClose={() => setNeedsConsent(false)}
        />
      )}
    </>
  );
}
