import type { ChatMessage, MessageFrame } from '@telecom/contract/features/chat/schemas';
import { useEffect } from 'react';

import type { FailureCode } from '../../api/api-error';
import { randomId } from '../../device/random-id';
import { useLogin } from '../../navigation/audience';
import { discard, keep, noteAttempt, useUnsentStore, type Unsent } from './unsent-store';

/** Sends a thread's messages. One that fails waits here, and goes again only if the user asks. */
export function useOutbox(
  threadId: string | undefined,
  transcript: ChatMessage[],
  deliver: (frame: MessageFrame) => Promise<FailureCode | undefined>,
) {
  const authorId = useLogin()?.id;
  const { messages, attempts } = useUnsentStore();
  const own = messages.filter((each) => each.authorId === authorId && each.threadId === threadId);

  // Its acknowledgement may have been lost, so it is the transcript that tells.
  const hasArrived = ({ id }: Unsent) => transcript.some((message) => message.id === id);
  useEffect(() => own.filter(hasArrived).forEach(discard));

  async function attempt(message: Unsent) {
    noteAttempt(message, 'sending');
    const failure = await deliver({ type: 'message', id: message.id, text: message.text });
    if (failure) noteAttempt(message, failure);
    else discard(message);
  }

  return {
    unsent: own
      .filter((message) => !hasArrived(message))
      .map((message) => ({ ...message, attempt: attempts[message.id] })),
    retry: attempt,
    discard,
    send: (text: string) => {
      const message = { id: randomId(), text, authorId, threadId };
      keep(message);
      void attempt(message);
    },
  };
}
