import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Transcript } from '@telecom/contract/features/chat/schemas';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { useIsOnline } from '../../device/network';
import { transcriptQuery } from './queries';
import { joinRoom, type Room } from './room';
import { forgetOutage } from './unsent-store';
import { useOutbox } from './use-outbox';

export type Chat = ReturnType<typeof useChat>;

const onFocusChange = (listener: () => void) => focusManager.subscribe(listener);

/** A customer's own chat about their chosen SIM, or the thread that an agent has opened. */
export function useChat({ threadId, lineId }: { threadId?: string; lineId?: string }) {
  const client = useQueryClient();
  const options = transcriptQuery(threadId);
  const query = useQuery(options);
  const room = useRef<Room>(null);
  const [isReachable, setReachable] = useState(true);

  const isOnline = useIsOnline();
  const isOnTop = useIsFocused();
  const isInForeground = useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
  // Out of sight is out of the room, so that an agent's reply goes to the inbox.
  const isPresent = isOnline && isOnTop && isInForeground;

  useEffect(() => {
    if (!isPresent) return undefined;
    const transcript = transcriptQuery(threadId);
    const add = (news: Partial<Transcript>) =>
      client.setQueryData(transcript.queryKey, (known) => known && { ...known, ...news });

    room.current = joinRoom({
      load: () => client.fetchQuery({ ...transcript, staleTime: 0 }),
      onEvent: (event) =>
        event.type === 'message'
          ? add({ messages: [event.message] })
          : add({ state: event.state, stateVersion: event.stateVersion }),
      onReachable(isBack) {
        setReachable(isBack);
        if (isBack) forgetOutage();
      },
    });
    return () => {
      room.current?.leave();
      room.current = null;
    };
  }, [client, threadId, isPresent]);

  const outbox = useOutbox(threadId, query.data?.messages ?? [], async (frame) =>
    room.current ? room.current.deliver({ ...frame, lineId }) : 'unreachable',
  );

  return {
    ...outbox,
    query,
    isOnline,
    isUnavailable:
      isOnline && (!isReachable || outbox.unsent.some(({ attempt }) => attempt === 'unreachable')),
    addPage: (page: Transcript) => client.setQueryData(options.queryKey, page),
  };
}
