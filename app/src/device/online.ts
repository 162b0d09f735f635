// What both forms of `network` share. TanStack Query's manager holds the state, so screens and
// queries never disagree about it.
import { onlineManager } from '@tanstack/react-query';
import { API_BASE } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import { useSyncExternalStore } from 'react';

import { serverOrigin } from './host';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

export function healthUrl(): string {
  return serverOrigin() + API_BASE + routes.getLiveness.path;
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

/** Calls the listener each time the connection comes back. Returns how to stop. */
export function onOnline(listener: () => void): () => void {
  return subscribe(() => {
    if (isOnline()) listener();
  });
}
