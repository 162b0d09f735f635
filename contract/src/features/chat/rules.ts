export const chatStates = ['bot', 'waitingAgent', 'agent', 'closed'] as const;
export type ChatState = (typeof chatStates)[number];

export const senders = ['user', 'bot', 'agent'] as const;
export type Sender = (typeof senders)[number];

export const MAX_MESSAGE_LENGTH = 1000;

export const MESSAGES_PER_PAGE = 50;
