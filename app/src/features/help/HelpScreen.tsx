import { useLingui } from '@lingui/react/macro';
import { MAX_QUESTION_LENGTH } from '@telecom/contract/features/help/rules';
import { useState } from 'react';

import { SearchInput } from '../../ui/form/SearchInput';
import { Screen } from '../../ui/Screen';
import { FaqMatches } from './FaqMatches';
import { FaqsByCategory } from './FaqsByCategory';

export default function HelpScreen() {
  const { t } = useLingui();
  const [q, setQ] = useState('');

  return (
    <Screen title={t`Help`} width="reading">
      <SearchInput
        label={t`How can we help?`}
        placeholder={t`Ask in your own words`}
        maxLength={MAX_QUESTION_LENGTH}
        onSearch={setQ}
      />
      {q ? <FaqMatches q={q} /> : <FaqsByCategory />}
    </Screen>
  );
}
