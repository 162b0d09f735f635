// TanStack Query's manager holds the state, so screens and queries never disagree about it.
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: (isOnline: boolean) => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** Calls the listener each time the connection comes back. Returns how to stop. */
export function onOnline(listener: () => void): () => void {
  return subscribe((isOnline) => {
    if (isOnline) listener();
  });
}
