import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

/** The way on from a screen whose subject only an agent can change. */
export function AskInChat({ question }: { question: string }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <Section>
      <Row
        icon={MessageCircle}
        title={question}
        subtitle={t`Ask for a person in the chat`}
        onPress={() => navigation.navigate('Chat')}
      />
    </Section>
  );
}
