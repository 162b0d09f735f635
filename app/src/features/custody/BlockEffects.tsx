import { useLingui } from '@lingui/react/macro';
import CardSim from 'lucide-react-native/icons/card-sim';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function BlockEffects() {
  const { t } = useLingui();
  return (
    <Section title={t`How a block works`} gap="sm">
      <Row
        icon={ShieldCheck}
        title={t`At once`}
        subtitle={t`The lost phone is signed out, no code goes to the SIM, and colleagues’ links to it end.`}
      />
      <Row
        icon={PhoneOff}
        title={t`Once it is confirmed`}
        subtitle={t`Calls, messages and data stop.`}
      />
      <Row
        icon={CardSim}
        title={t`Afterwards`}
        subtitle={t`A manager unblocks the SIM, or orders a new one with the same number.`}
      />
    </Section>
  );
}
