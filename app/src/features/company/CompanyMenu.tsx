import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Wallet from 'lucide-react-native/icons/wallet';

import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const entries = [
  { screen: 'Spend', icon: ChartColumn, title: msg`Spend over time` },
  { screen: 'Savings', icon: PiggyBank, title: msg`Savings` },
  { screen: 'Activity', icon: ClipboardList, title: msg`Activity` },
  { screen: 'FixedLineRequests', icon: Cable, title: msg`Fixed-line requests` },
  { screen: 'Devices', icon: TabletSmartphone, title: msg`Devices` },
  { screen: 'CompanyTopUps', icon: Wallet, title: msg`Company top-ups` },
  { screen: 'Coverage', icon: RadioTower, title: msg`Coverage` },
  { screen: 'Abroad', icon: Plane, title: msg`Abroad` },
] as const;

export function CompanyMenu() {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Section gap="xs">
      {entries.map(({ screen, icon, title }) => (
        <Row
          key={screen}
          icon={icon}
          title={t(title)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Section>
  );
}
