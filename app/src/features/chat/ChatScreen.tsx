import { useLingui } from '@lingui/react/macro';
import Headset from 'lucide-react-native/icons/headset';

import { Button, IconButton } from '../../ui/Button';
import { useIsCramped } from '../../ui/pane';
import { Screen } from '../../ui/Screen';
import { useChosenLineId } from '../sims/chosen-line';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { InQueue } from './InQueue';
import { QuickReplies } from './QuickReplies';
import { StatusBanner } from './StatusBanner';
import { useChat } from './use-chat';

export function ChatScreen() {
  const { t } = useLingui();
  const chat = useChat({ lineId: useChosenLineId() ?? undefined });
  const { state, threadId = '' } = chat.query.data ?? {};
  const isWithAssistant = state === 'bot' || state === 'closed';
  const askForPerson = t`Talk to a person`;

  const Action = useIsCramped() ? IconButton : Button;
  const person = (
    <Action
      variant="quiet"
      icon={Headset}
      label={askForPerson}
      needsNetwork
      onPress={() => chat.send(askForPerson)}
    />
  );
  const welcome = (
    <Bubble
      caption={t`Automatic assistant`}
      text={t`Hello! I am an automatic assistant, and I can look things up in your account. Ask in your own words, or ask for a person at any time.`}
    />
  );

  return (
    <Screen fixed title={t`Chat`} width="reading" actions={isWithAssistant && person}>
      <StatusBanner chat={chat} />
      <Conversation chat={chat} side="user" opening={welcome}>
        {state === 'bot' && chat.unsent.length === 0 && <QuickReplies chat={chat} />}
        {state === 'waitingAgent' && <InQueue threadId={threadId} />}
      </Conversation>
      <Composer chat={chat} />
    </Screen>
  );
}
