import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { err, ok } from 'neverthrow';
import { useState } from 'react';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { useAction } from '../../api/use-action';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { ConsentSheet } from './ConsentSheet';

/** It waits for a tap: if it ran by itself, nobody on the mobile network could sign out. */
export function AutomaticLogin() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [needsConsent, setNeedsConsent] = useState(false);

  const signIn = (consent: boolean) =>
    call('signInByNetwork', { body: { consent } })
      .map(beginSession)
      .orElse((error) => {
        if (error.code === 'consentRequired') return ok(setNeedsConsent(true));
        if (error.code !== 'numberNotRecognised') return err(error);
        setNeedsConsent(false);
        return ok(navigation.navigate('CodeSignIn', { after: 'automatic' }));
      });
  const { run, isBusy, failure } = useAction(() => signIn(false));

  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        needsNetwork
        variant="secondary"
        icon={RadioTower}
        label={t`Automatic login`}
        busy={isBusy}
        onPress={() => void run()}
      />
      {needsConsent && (
        <ConsentSheet
          title={t`We recognised your SIM`}
          signIn={signIn}
          onClose={() => setNeedsConsent(false)}
        />
      )}
    </>
  );
}
