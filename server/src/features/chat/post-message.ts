import type { MessageFrame } from '@telecom/contract/features/chat/schemas';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { findCaller } from '../accounts/sessions.ts';
import { assistantTurn } from './assistant/assistant.ts';
import { takeTurn, type Draft, type Thread, type Turn } from './threads.ts';
import { messagesOf } from './transcript.ts';

/** Stores a message together with the assistant's answer. Gives false if it was already stored. */
export async function postMessage(
  context: Context,
  { caller: { sessionId }, client, params }: Request<'joinChat'>,
  { id, text, lineId }: MessageFrame,
): Promise<boolean> {
  const { db, clock, limiter } = context;
  // The session may have ended, or been confirmed, since the socket opened.
  const caller = await findCaller(context, sessionId);
  if (!caller) throw new Refusal('unauthenticated');
  await limiter.take('chatMessagesPerUser', caller.userId);

  return takeTurn(context, { caller, ...params }, async (thread) => {
    if (await messagesOf(db, thread).where('id', '=', id).executeTakeFirst()) return null;
    if (caller.role === 'agent')
      return agentTurn(thread, { id, text, sender: 'agent' }, clock.now());

    const message: Draft = { id, text, sender: 'user', isUnconfirmed: caller.needsConfirmation };
    if (thread.state === 'waitingAgent' || thread.state === 'agent') {
      return { messages: [message], waitingSince: thread.waitingSince ?? clock.now() };
    }
    const turn = await assistantTurn(context, { caller, client, text, lineId }, thread);
    return { ...turn, messages: [message, ...turn.messages] };
  });
}

function agentTurn(thread: Thread, reply: Draft, now: Date): Turn {
  if (thread.state !== 'agent') throw new Refusal('chatNotClaimed');
  return { messages: [reply], waitingSince: null, unreadSeq: thread.lastSeq + 1, unreadSince: now };
}
