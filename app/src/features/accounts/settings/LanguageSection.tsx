import { useLingui } from '@lingui/react/macro';

import { chooseAppLanguage } from '../../../device/preferences';
import { useLanguage } from '../../../i18n/language';
import { Section } from '../../../ui/Section';
import { Segmented } from '../../../ui/Segmented';

const choices = [
  { value: 'it', label: 'Italiano' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSection() {
  const { t } = useLingui();
  const language = useLanguage();
  return (
    <Section title={t`Language`}>
      <Segmented
        label={t`Language`}
        choices={choices}
        value={language}
        onChange={chooseAppLanguage}
      />
    </Section>
  );
}
