import { Linking } from 'react-native';

import { expo } from '../../app.json';

const PREFIX = `${expo.scheme}://`;

/** The part of the navigator's `linking` that depends on the device. */
export const linkSource = {
  prefixes: [PREFIX],
  // The system names the opening link for as long as the app runs, so each new navigator would
  // follow it again, even after another user's sign-in.
  getInitialURL: () => null,
};

/** The path of the link that opened the app, if one did. */
export async function readOpeningPath(): Promise<string | undefined> {
  const url = await Linking.getInitialURL();
  return url?.startsWith(PREFIX) ? url.slice(PREFIX.length) : undefined;
}
