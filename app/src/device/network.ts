// TanStack Query's manager holds whether the app is online, so screens and queries never disagree.
import { onlineManager } from '@tanstack/react-query';
import { systemRoutes } from '@telecom/contract/features/system/routes';
import { API_BASE } from '@telecom/contract/route';
import { useSyncExternalStore } from 'react';

import { watchConnection } from './connection';
import { serverOrigin } from './host';

const PROBE_URL = serverOrigin() + API_BASE + systemRoutes.getLiveness.path;
const PROBE_EVERY_MS = 5000;

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

// Behind some VPNs a device says that it has no network when it has, and iOS tells a suspended app
// of no change. So our server has the last word.
let probing: ReturnType<typeof setInterval> | undefined;
subscribe(() => {
  clearInterval(probing);
  if (isOnline()) return;
  probing = setInterval(probe, PROBE_EVERY_MS);
  probe();
});
onlineManager.setEventListener(watchConnection);

function probe(): void {
  fetch(PROBE_URL, { signal: AbortSignal.timeout(PROBE_EVERY_MS) }).then(
    () => onlineManager.setOnline(true),
    () => {},
  );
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
