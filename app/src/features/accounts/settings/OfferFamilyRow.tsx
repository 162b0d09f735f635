import { useLingui } from '@lingui/react/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { useUser } from '../../../api/session';
import { chooseOfferFamily } from '../../../device/preferences';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { signOut } from '../sign-out';
import { SheetRow } from './SheetRow';

export function OfferFamilyRow() {
  const { t } = useLingui();
  const family = useUser().offerFamily;
  const other = family === 'A' ? 'B' : 'A';

  function switchFamily() {
    signOut();
    chooseOfferFamily(other);
  }

  return (
    <SheetRow
      icon={ArrowLeftRight}
      title={t`Switch offer family`}
      subtitle={t`Currently family ${family}`}
    >
      {() => (
        <>
          <Text tone="muted">{t`This login belongs to family ${family}. Switching signs you out, so that you can use a login of family ${other}.`}</Text>
          <Button label={t`Sign out and switch to ${other}`} onPress={switchFamily} />
        </>
      )}
    </SheetRow>
  );
}
