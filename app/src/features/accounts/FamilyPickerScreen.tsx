import { useLingui } from '@lingui/react/macro';
import { offerFamilies } from '@telecom/contract/features/accounts/rules';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Building from 'lucide-react-native/icons/building';

import { chooseOfferFamily } from '../../device/preferences';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { EntryScreen } from './EntryScreen';

const icons = { A: BriefcaseBusiness, B: Building };

export function FamilyPickerScreen() {
  const { t } = useLingui();
  return (
    <EntryScreen welcomes title={t`Choose your offer`}>
      {offerFamilies.map((family) => (
        <Section key={family}>
          <Row
            icon={icons[family]}
            title={t`Offer family ${family}`}
            onPress={() => chooseOfferFamily(family)}
          />
        </Section>
      ))}
      <Text variant="caption" tone="muted">
        {t`Not sure? Pick either: once you sign in, we will take you to the right one.`}
      </Text>
    </EntryScreen>
  );
}
