import { sql } from 'kysely';

import type { Tx } from '../../db/database.ts';
import { raise } from './raise.ts';

interface AgentReply {
  userId: string;
  threadId: string;
  messageId: string | number;
  now: Date;
}

export function notifyAgentReplied(tx: Tx, { userId, threadId, messageId, now }: AgentReply) {
  return raise(tx, now, {
    type: 'agentReply',
    rows: sql`
      select
        ${userId}::uuid as user_id,
        ${`${threadId} ${messageId}`}::text as occasion,
        ${threadId}::text as ref_id,
        '{}'::jsonb as facts
    `,
  });
}
