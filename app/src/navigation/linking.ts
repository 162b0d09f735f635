import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';

import type { ScreenDefinition } from './screen';

const SCHEME = 'areabusiness://';

let openingPath: string | undefined;

export async function rememberOpeningLink(): Promise<void> {
  const url = await Linking.getInitialURL();
  openingPath = url?.replace(SCHEME, '').replace(/^https?:\/\/[^/]+/, '');
}

export function linkingFor(tabs: ScreenDefinition[], stack: ScreenDefinition[]) {
  const paths = (screens: ScreenDefinition[]) =>
    Object.fromEntries(screens.map(({ name, path }) => [name, path]));
  const hasTabs = tabs.length > 0;
  const config = {
    // Puts the first screen beneath a linked one, so that there is somewhere to go back to.
    initialRouteName: hasTabs ? 'Tabs' : stack[0]?.name,
    screens: { ...(hasTabs && { Tabs: { screens: paths(tabs) } }), ...paths(stack) },
  };
  return { prefixes: [SCHEME], config } as LinkingOptions<ParamListBase>;
}

/** The link that opened the app waits, through sign-in, for the first navigator that has its screen. */
export function takeOpeningState({ config }: LinkingOptions<ParamListBase>) {
  const state = openingPath ? getStateFromPath(openingPath, config) : undefined;
  if (state) openingPath = undefined;
  return state;
}
