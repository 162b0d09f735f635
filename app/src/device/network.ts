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

let probing: ReturnType<typeof setInterval> | undefined;

// Behind some VPNs a device says that it has no network when it has, and iOS tells a suspended app
// of no change. So for as long as the device says no, our server has the last word.
function followDevice(isConnected: boolean): void {
  clearInterval(probing);
  probing = isConnected ? undefined : setInterval(probe, PROBE_EVERY_MS);
  onlineManager.setOnline(isConnected);
  if (!isConnected) void probe();
}

async function probe(): Promise<void> {
  const spell = probing;
  const signal = AbortSignal.timeout(PROBE_EVERY_MS);
  const reply = await fetch(PROBE_URL, { signal }).catch(() => null);
  // What the device has said since is newer.
  if (probing === spell) onlineManager.setOnline(reply !== null);
}

// In place of the manager's own listener.
onlineManager.setEventListener(() => undefined);
watchConnection(followDevice);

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
