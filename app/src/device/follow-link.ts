import { Linking } from 'react-native';

import { expo } from '../../app.json';

/** Opens one of the app's own screens by its path, from outside the navigator. */
export function followLink(path: string): void {
  void Linking.openURL(`${expo.scheme}:/${path}`);
}
