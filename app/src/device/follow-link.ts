import { Linking } from 'react-native';

import { expo } from '../../app.json';

const PREFIX = `${expo.scheme}://`;

const listeners = new Set<(url: string) => void>();

/** Where the navigator hears of links: the part of its `linking` that depends on the device. */
export const linkSource = {
  prefixes: [PREFIX],
  // The system names the opening link for as long as the app runs, so each new navigator would
  // follow it again, even after another user's sign-in.
  getInitialURL: () => null,
  subscribe(this: void, listener: (url: string) => void) {
    const fromSystem = Linking.addEventListener('url', ({ url }) => listener(url));
    listeners.add(listener);
    return () => {
      fromSystem.remove();
      listeners.delete(listener);
    };
  },
};

/** The path of the link that opened the app, if one did. */
export async function readOpeningPath(): Promise<string | undefined> {
  const url = await Linking.getInitialURL();
  return url?.startsWith(PREFIX) ? url.slice(PREFIX.length) : undefined;
}

/**
 * Opens one of the app's own screens by its path, from outside the navigator. It does not go
 * through the system, where any other app can claim the same scheme.
 */
export function followLink(path: string): void {
  for (const listener of listeners) listener(PREFIX + path.replace(/^\//, ''));
}
