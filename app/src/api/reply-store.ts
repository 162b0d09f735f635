import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { useSession } from './session';
import { fitInStore, isStored } from './stored-replies';

const KEY = 'replies';
const SAVE_EVERY_MS = 250;

useSession.subscribe(({ session }, { session: previous }) => {
  if (previous && previous.token !== session?.token) void AsyncStorage.removeItem(KEY);
});

/** Keeps the current session's replies on the device, for as long as that session lasts. */
export function openReplyStore(): PersistQueryClientProviderProps['persistOptions'] {
  const { session } = useSession.getState();
  const isCurrent = () => session && session.token === useSession.getState().session?.token;

  const persister = createAsyncStoragePersister({
    key: KEY,
    throttleTime: SAVE_EVERY_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A save may still be waiting for its turn when the session ends.
      setItem: (key, value) => isCurrent() && AsyncStorage.setItem(key, value),
    },
    serialize: ({ clientState, ...envelope }) =>
      JSON.stringify(
        { ...envelope, clientState: { queries: fitInStore(clientState.queries) } },
        // The bank's page lets whoever opens it answer for the payment.
        (key, value) => (key === 'approvalUrl' ? null : value),
      ),
  });

  return {
    persister,
    maxAge: Infinity,
    // Whatever another user left behind is removed unread.
    buster: session?.user.id,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.data !== undefined && isStored(queryKey),
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
