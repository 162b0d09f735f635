import { focusManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isOnline } from '../device/network';
import { failureCode, isPassing } from './api-error';

const RECOVER_EVERY_MS = 30_000;

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails at once. Paused, it would leave the last filter's rows on show.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: (failures, error) => failures < 1 && isWorthRetrying(error),
        // No event tells when a server that was down is back.
        refetchInterval: ({ state }) => isWorthRetrying(state.error) && RECOVER_EVERY_MS,
      },
    },
    queryCache: new QueryCache({
      // The right to see it may have ended, and going offline must not bring it back.
      onError(error, query) {
        if (!isPassing(failureCode(error))) query.setState({ data: undefined });
      },
    }),
  });
}

function isWorthRetrying(error: Error | null): boolean {
  return error !== null && isPassing(failureCode(error)) && isOnline();
}
