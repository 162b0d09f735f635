// The service worker keeps a copy of the newest release, for starting with no network.
import { useEffect } from 'react';
import { create } from 'zustand';

const HEAD_START_MS = 1000;

const useIsOutdated = create(() => false);
let registering: ReturnType<typeof setTimeout> | undefined;

/** The first screen to ask starts the worker, whose downloads would otherwise compete with it. */
export function useHasNewRelease(): boolean {
  useEffect(registerSoon, []);
  return useIsOutdated();
}

function registerSoon(): void {
  // The app works without its worker, as it must in a private window or over plain HTTP.
  registering ??= setTimeout(() => register().catch(() => {}), HEAD_START_MS);
}

async function register(): Promise<void> {
  const worker = document.querySelector<HTMLLinkElement>('link[rel=serviceworker]');
  if (!worker || !('serviceWorker' in navigator)) return;

  const { serviceWorker } = navigator;
  serviceWorker.addEventListener('controllerchange', () =>
    serviceWorker.controller?.addEventListener('statechange', () => void compareWithCopy()),
  );
  await serviceWorker.register(worker.href);

  // Browsers look for a new worker when a page loads, and an installed app stays open for weeks.
  const registration = await serviceWorker.ready;
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

/** A script's name holds its hash, and an active worker has dropped all but its own release's. */
async function compareWithCopy(): Promise<void> {
  const scripts = [...document.body.querySelectorAll<HTMLScriptElement>('script[src^="/"]')];
  const copies = await Promise.all(scripts.map(({ src }) => caches.match(src)));
  useIsOutdated.setState(copies.includes(undefined));
}
