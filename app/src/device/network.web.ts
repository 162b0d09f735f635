import { onlineManager } from '@tanstack/react-query';

// The manager follows the browser's events by itself, but assumes that a page starts online.
onlineManager.setOnline(navigator.onLine);
// It listens only while it has a subscriber, and would miss a change between two sessions.
onlineManager.subscribe(() => {});

export { onOnline, useIsOnline } from './online';
