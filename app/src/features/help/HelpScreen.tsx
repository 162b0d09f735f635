import { useLingui } from '@lingui/react/macro';
import { MAX_QUESTION_LENGTH } from '@telecom/contract/features/help/rules';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';

import { useIsOnline } from '../../device/network';
import type { ScreenProps } from '../../navigation/screen';
import { SearchInput } from '../../ui/form/SearchInput';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FaqMatches } from './FaqMatches';
import { FaqsByCategory } from './FaqsByCategory';

export function HelpScreen({ route, navigation }: ScreenProps<'Help'>) {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  // Not in the URL, since people may type a PIN into their question.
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
        placeholder={t`In your own words`}
        hint={
          isOnline ? undefined : t`Searching needs a connection. You can still browse by topic.`
        }
        maxLength={MAX_QUESTION_LENGTH}
        onSearch={setQ}
      />
      {q && isOnline ? (
        <FaqMatches q={q} />
      ) : (
        <FaqsByCategory
          topic={route.params?.topic}
          onChange={(topic) => navigation.setParams({ topic })}
        />
      )}
    </Screen>
  );
}
