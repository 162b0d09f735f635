import { onlineManager } from '@tanstack/react-query';

import { healthUrl, isOnline } from './online';

const PROBE_EVERY_MS = 5000;

let probing: ReturnType<typeof setInterval> | undefined;

// The manager follows the browser's events by itself. But behind some VPNs a browser says that it
// is offline when it is not, so our server has the last word.
onlineManager.subscribe(() => {
  clearInterval(probing);
  if (isOnline()) return;
  probing = setInterval(probe, PROBE_EVERY_MS);
  probe();
});
onlineManager.setOnline(navigator.onLine);

function probe(): void {
  fetch(healthUrl(), { cache: 'no-store', signal: AbortSignal.timeout(PROBE_EVERY_MS) }).then(
    () => onlineManager.setOnline(true),
    () => {},
  );
}

export { isOnline, onOnline, useIsOnline } from './online';
