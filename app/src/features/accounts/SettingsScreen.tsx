import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@telecom/contract/phone';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';

import { useUser } from '../../api/session';
import { chooseAppLanguage } from '../../device/preferences';
import { useLanguage } from '../../i18n/language';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { signOut } from './sign-out';

const languageChoices = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
] as const;

export default function SettingsScreen() {
  const { t } = useLingui();
  const { phone, email, companyName } = useUser();
  const language = useLanguage();
  return (
    <Screen title={t`Settings`} width="reading">
      <Section>
        <Row icon={UserRound} title={email ?? formatPhone(phone ?? '')} subtitle={companyName} />
      </Section>
      <Section title={t`Language`}>
        <Segmented
          label={t`Language`}
          choices={languageChoices}
          value={language}
          onChange={chooseAppLanguage}
        />
      </Section>
      <Section>
        <Row icon={LogOut} title={t`Sign out`} onPress={signOut} />
      </Section>
    </Screen>
  );
}
