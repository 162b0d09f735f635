import { useLingui } from '@lingui/react/macro';

import { useAudience } from '../../navigation/audience';
import { Screen } from '../../ui/Screen';
import { NotificationsSection } from '../notifications/NotificationsSection';
import { AccountSection } from './settings/AccountSection';
import { LanguageSection } from './settings/LanguageSection';
import { LeavingSection } from './settings/LeavingSection';

export function SettingsScreen() {
  const { t } = useLingui();
  const audience = useAudience();
  return (
    <Screen title={t`Settings`} width="reading">
      <AccountSection />
      {audience !== 'agent' && <NotificationsSection />}
      <LanguageSection />
      <LeavingSection />
    </Screen>
  );
}
