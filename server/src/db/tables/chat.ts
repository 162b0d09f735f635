import type { ChatState, Sender } from '@telecom/contract/features/chat/rules';
import type { ChatLink } from '@telecom/contract/features/chat/schemas';
import type { Generated } from 'kysely';

export interface ChatTables {
  chatThreads: {
    id: Generated<string>;
    userId: string;
    state: Generated<ChatState>;
    stateVersion: Generated<number>;
    lastSeq: Generated<number>;
    misses: Generated<number>;
    agentId: string | null;
    claimedAt: Date | null;
    waitingSince: Date | null;
    unreadSeq: number | null;
    unreadSince: Date | null;
  };
  chatMessages: {
    threadId: string;
    seq: number;
    id: Generated<string>;
    sender: Sender;
    text: string;
    link: ChatLink | null;
    quickReplies: Generated<string[]>;
    isUnconfirmed: Generated<boolean>;
    sentAt: Date;
  };
}
