import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';

import { Message } from '../../ui/Message';
import { QueryView } from '../../ui/QueryView';
import { FaqSection } from './FaqSection';
import { useFaqs } from './queries';

export function FaqMatches({ q }: { q: string }) {
  const { t } = useLingui();
  const empty = (
    <Message
      icon={SearchX}
      title={t`No answer found`}
      text={t`Try other words, or ask for a person in the chat.`}
    />
  );

  return (
    <QueryView query={useFaqs(q)} empty={empty}>
      {(faqs) => <FaqSection key={faqs[0]?.id} title={t`Best answers`} faqs={faqs} opensFirst />}
    </QueryView>
  );
}
