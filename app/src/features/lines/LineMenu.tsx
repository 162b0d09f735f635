import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { LineSummary } from '@telecom/contract/features/lines/schemas';
import { formatEuros } from '@telecom/contract/money';
import CardSim from 'lucide-react-native/icons/card-sim';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plane from 'lucide-react-native/icons/plane';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';

import { useUser } from '../../api/session';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { HolderRow } from '../holders/HolderRow';
import { ThresholdsRow } from '../notifications/ThresholdsRow';
import { useMenuNotes } from './use-menu-notes';

export function LineMenu({ line }: { line: LineSummary }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { role } = useUser();
  const fee = formatEuros(line.monthlyFeeCents);
  const params = { lineId: line.id };
  const notes = useMenuNotes(line.id);

  return (
    <Section gap="xs">
      {role === 'manager' && <HolderRow line={line} />}
      {role === 'manager' && line.kind === 'mobile' && (
        <Row
          icon={KeyRound}
          title={t`Access and hand-over`}
          onPress={() => navigation.navigate('LineAccess', params)}
        />
      )}
      <Row
        icon={Tag}
        title={t`Offer and options`}
        subtitle={[t`${line.offerName} · ${fee} a month in all`, notes.options]
          .filter(Boolean)
          .join('\n')}
        onPress={() => navigation.navigate('Offer', params)}
      />
      <Row
        icon={ChartColumn}
        title={t`Usage and charges`}
        onPress={() => navigation.navigate('Usage', params)}
      />
      {line.simType === 'prepaidBusiness' && (
        <Row
          icon={Wallet}
          title={t`Top-ups`}
          subtitle={notes.topUps}
          onPress={() => navigation.navigate('TopUps', params)}
        />
      )}
      {line.kind === 'mobile' && (
        <>
          <Row
            icon={CardSim}
            title={t`SIM details`}
            onPress={() => navigation.navigate('Sim', params)}
          />
          <ThresholdsRow lineId={line.id} />
          <Row
            icon={Plane}
            title={t`Abroad`}
            onPress={() => navigation.navigate('Abroad', params)}
          />
          <Row
            icon={RadioTower}
            title={t`Coverage`}
            onPress={() => navigation.navigate('Coverage')}
          />
        </>
      )}
      {line.kind === 'mobile' && line.status !== 'ceased' && (
        <Row
          icon={ShieldAlert}
          mood="danger"
          title={t`Lost or stolen`}
          onPress={() => navigation.navigate('LostOrStolen', params)}
        />
      )}
    </Section>
  );
}
