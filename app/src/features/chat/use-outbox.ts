import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ChatMessage, MessageFrame } from '@telecom/contract/features/chat/schemas';

import type { FailureCode } from '../../api/api-error';
import { randomId } from '../../device/random-id';

export interface Unsent {
  id: string;
  text: string;
  /** Left out while it is on its way. */
  failure?: FailureCode;
}

/**
 * The messages that the server has not acknowledged. They sit in the query cache, so they outlast
 * the screen and end with the session. None is sent again unless the user asks.
 */
export function useOutbox(
  threadId: string | undefined,
  stored: ChatMessage[],
  deliver: (frame: MessageFrame) => Promise<FailureCode | undefined>,
) {
  const client = useQueryClient();
  const outbox = queryOptions<Unsent[]>({
    queryKey: ['chatOutbox', threadId],
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const { data = [] } = useQuery(outbox);
  const change = (changed: (all: Unsent[]) => Unsent[]) =>
    client.setQueryData(outbox.queryKey, (all = []) => changed(all));
  const isUnsent = ({ id }: Unsent) => !stored.some((message) => message.id === id);

  async function attempt({ id, text }: Unsent) {
    const mark = (failure?: FailureCode) =>
      change((all) => all.map((other) => (other.id === id ? { id, text, failure } : other)));
    mark();
    mark(await deliver({ type: 'message', id, text }));
  }

  return {
    unsent: data.filter(isUnsent),
    retry: attempt,
    discard: ({ id }: Unsent) => change((all) => all.filter((other) => other.id !== id)),
    send: (text: string) => {
      const message = { id: randomId(), text };
      change((all) => [...all.filter(isUnsent), message]);
      void attempt(message);
    },
  };
}
