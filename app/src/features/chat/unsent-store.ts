import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FailureCode } from '../../api/api-error';
import { useSession } from '../../api/session';
import { onSavedByAnotherTab } from '../../device/other-tabs';

const KEY = 'unsentMessages';

export interface Unsent {
  id: string;
  text: string;
  authorId: string | undefined;
  /** Left out for a customer's own thread. */
  threadId: string | undefined;
}

interface UnsentStore {
  messages: Unsent[];
  /** How each one's latest attempt stands. One that outlived a restart has had none. */
  attempts: Record<string, 'sending' | FailureCode | undefined>;
}

const empty: UnsentStore = { messages: [], attempts: {} };

/** The messages that the server has not acknowledged, kept on the device as long as the session. */
export const useUnsentStore = create(
  persist(() => empty, {
    name: KEY,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ messages }) => ({ messages }),
  }),
);

useSession.subscribe(({ session }, { session: previous }) => {
  if (previous && previous.token !== session?.token) useUnsentStore.setState(empty);
});

// Otherwise this tab's next save would drop what the other has kept.
onSavedByAnotherTab(KEY, () => void useUnsentStore.persist.rehydrate());

export function keep(message: Unsent): void {
  useUnsentStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function discard({ id }: Unsent): void {
  useUnsentStore.setState(({ messages }) => ({
    messages: messages.filter((other) => other.id !== id),
  }));
}

export function noteAttempt({ id }: Unsent, attempt: UnsentStore['attempts'][string]): void {
  useUnsentStore.setState(({ attempts }) => ({ attempts: { ...attempts, [id]: attempt } }));
}

/** The messages stay unsent, but no longer say that the server is away. */
export function forgetOutage(): void {
  useUnsentStore.setState(({ attempts }) => ({
    attempts: Object.fromEntries(
      Object.entries(attempts).filter(([, attempt]) => attempt !== 'unreachable'),
    ),
  }));
}
