import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@telecom/contract/phone';
import CardSim from 'lucide-react-native/icons/card-sim';
import UserRound from 'lucide-react-native/icons/user-round';

import { useUser } from '../../../api/session';
import { useLogin } from '../../../navigation/audience';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { OfferFamilyRow } from './OfferFamilyRow';
import { PasswordRow } from './PasswordRow';

export function AccountSection() {
  const login = useLogin();
  if (!login) return null;
  if (login.role !== 'agent') return <CustomerAccount />;
  return (
    <Section gap="xs">
      <Row icon={UserRound} title={login.email} />
      <PasswordRow />
    </Section>
  );
}

function CustomerAccount() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { role, phone, email, companyName } = useUser();
  return (
    <Section gap="xs">
      <Row icon={UserRound} title={email ?? formatPhone(phone ?? '')} subtitle={companyName} />
      <PasswordRow />
      {role === 'employee' && (
        <Row
          icon={CardSim}
          title={t`Linked SIMs`}
          onPress={() => navigation.navigate('LinkedSims')}
        />
      )}
      <OfferFamilyRow />
    </Section>
  );
}
