import { useLingui } from '@lingui/react/macro';

import { useUser } from '../../api/session';
import { Screen } from '../../ui/Screen';
import { NotificationsSection } from '../notifications/NotificationsSection';
import { AccountSection } from './settings/AccountSection';
import { LanguageSection } from './settings/LanguageSection';
import { LeavingSection } from './settings/LeavingSection';

export default function SettingsScreen() {
  const { t } = useLingui();
  const { role } = useUser();
  return (
    <Screen title={t`Settings`} width="reading">
      <AccountSection />
      {role !== 'agent' && <NotificationsSection />}
      <LanguageSection />
      <LeavingSection />
    </Screen>
  );
}
