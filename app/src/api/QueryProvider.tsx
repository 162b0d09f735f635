import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { createQueryClient } from './query-client';
import { openReplyStore } from './reply-store';

export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(createQueryClient);
  const [store] = useState(openReplyStore);
  // Deferred until the store has stopped listening, or it would save the emptied cache.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);
  return (
    <PersistQueryClientProvider client={client} persistOptions={store}>
      {children}
    </PersistQueryClientProvider>
  );
}
