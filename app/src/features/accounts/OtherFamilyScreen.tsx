import { useLingui } from '@lingui/react/macro';

import { useUser } from '../../api/session';
import { chooseOfferFamily } from '../../device/preferences';
import { Button } from '../../ui/Button';
import { EntryScreen } from './EntryScreen';
import { signOut } from './sign-out';

export function OtherFamilyScreen() {
  const { t } = useLingui();
  const { offerFamily: family, companyName } = useUser();
  return (
    <EntryScreen
      title={t`Your offer is in family ${family}`}
      intro={t`${companyName} has an offer of the other family. Switch, and you stay signed in.`}
    >
      <Button label={t`Switch to family ${family}`} onPress={() => chooseOfferFamily(family)} />
      <Button variant="quiet" label={t`Sign out`} onPress={signOut} />
    </EntryScreen>
  );
}
