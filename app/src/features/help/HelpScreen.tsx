import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { MAX_QUESTION_LENGTH } from '@telecom/contract/features/help/rules';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';

import { SearchInput } from '../../ui/form/SearchInput';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FaqMatches } from './FaqMatches';
import { FaqsByCategory } from './FaqsByCategory';

export default function HelpScreen() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [q, setQ] = useState('');

  return (
    <Screen title={t`Help`} width="reading">
      <Section>
        <Row
          icon={MessagesSquare}
          title={t`Chat`}
          subtitle={t`Ask the assistant, or a person`}
          onPress={() => navigation.navigate('Chat')}
        />
      </Section>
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
