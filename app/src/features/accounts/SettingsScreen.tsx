import { useLingui } from '@lingui/react/macro';

import { Screen } from '../../ui/Screen';
import { AccountSection } from './settings/AccountSection';
import { LanguageSection } from './settings/LanguageSection';
import { LeavingSection } from './settings/LeavingSection';

export default function SettingsScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Settings`} width="reading">
      <AccountSection />
      <LanguageSection />
      <LeavingSection />
    </Screen>
  );
}
