export { AgentChatScreen } from '../features/chat/console/AgentChatScreen';
export { QueueScreen } from '../features/chat/console/QueueScreen';
