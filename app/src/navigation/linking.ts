import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';

import { useSession } from '../api/session';
import { linkSource, readOpeningPath } from '../device/links';
import type { ScreenDefinition } from './screen';

let openingPath: string | undefined;

export async function rememberOpeningLink(): Promise<void> {
  openingPath = await readOpeningPath();
}

/** Makes the next sign-in lead here, if it is this user's. */
export function returnAfterSignIn(userId: string, path: string): void {
  const stopWaiting = useSession.subscribe(({ session }) => {
    if (!session) return;
    if (session.user.id === userId) openingPath = path;
    stopWaiting();
  });
}

const pathsOf = (screens: ScreenDefinition[]) =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function linkingFor(own: ScreenDefinition[], all: ScreenDefinition[]) {
  const tabs = own.filter(({ tab }) => tab);
  const stack = own.filter(({ tab }) => !tab);
  const hasTabs = tabs.length > 0;
  const config = {
    // Puts the first screen beneath a linked one, so that there is somewhere to go back to.
    initialRouteName: hasTabs ? 'Tabs' : stack[0]?.name,
    screens: { ...(hasTabs && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
  } as LinkingOptions<ParamListBase>['config'];

  // Another audience's address, such as Sign-in's just after signing in, leads to the first screen.
  function ifMistyped(path: string): ReturnType<typeof getStateFromPath> {
    const isKnown = all.some((screen) => getStateFromPath(path, { screens: pathsOf([screen]) }));
    if (isKnown || !hasTabs || Platform.OS !== 'web') return undefined;
    return { routes: [{ name: 'Tabs' }, { name: 'NotFound', path }] };
  }

  return {
    ...linkSource,
    config,
    getStateFromPath: (path: string) => getStateFromPath(path, config) ?? ifMistyped(path),
  };
}

/** The link that opened the app waits, through sign-in, for the first navigator that has its screen. */
export function takeOpeningState(linking: ReturnType<typeof linkingFor>, own: ScreenDefinition[]) {
  const state = openingPath ? linking.getStateFromPath(openingPath) : undefined;
  if (state) openingPath = undefined;

  const linked = state?.routes[1];
  const tab = linked && tabBeneath(linked.name, own);
  return tab ? { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, linked] } : state;
}

function tabBeneath(name: string, own: ScreenDefinition[]) {
  const screen = own.find((each) => each.name === name);
  const section = screen?.path.split('/')[0];
  return screen?.above ?? own.find(({ tab, path }) => tab && path === section)?.name;
}
