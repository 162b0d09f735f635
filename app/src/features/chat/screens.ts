import { msg } from '@lingui/core/macro';
import { customers } from '@telecom/contract/route';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { agentScreen, customerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';
// Loaded with the app, so that a session which never opens the chat still wipes it.
import './unsent-store';

declare module '../../navigation/screen' {
  interface StackParams {
    Chat: undefined;
    AgentChat: { threadId: string };
  }
  interface TabParams {
    Queue: undefined;
  }
}

export const chatScreens: ScreenDefinition[] = [
  {
    name: 'Chat',
    path: 'chat',
    above: 'Help',
    audiences: customers,
    component: customerScreen('ChatScreen'),
  },
  {
    name: 'Queue',
    path: 'agent',
    audiences: ['agent'],
    tab: { label: msg`Chats`, icon: MessagesSquare },
    component: agentScreen('QueueScreen'),
  },
  {
    name: 'AgentChat',
    path: 'agent/:threadId',
    audiences: ['agent'],
    component: agentScreen('AgentChatScreen'),
  },
];
