import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';

import { beginSession, endSession } from '../../app/src/api/session';
import { App } from '../../app/src/App';
import { chooseOfferFamily, usePreferences } from '../../app/src/device/preferences';

/** What `server.ts` has set up. */
export const { scene } = globalThis;

configure({ asyncUtilTimeout: 30_000 });

const complaints = jest.spyOn(console, 'error');

beforeEach(() => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  NetInfo.report({ isConnected: true });
  endSession();
  forgetInstall();
});

afterEach(() => expect(complaints).not.toHaveBeenCalled());

export function forgetInstall() {
  usePreferences.setState(usePreferences.getInitialState(), true);
}

/** Starts the app from its icon, or from a link to `path`. */
export function launch(path) {
  Linking.getInitialURL.mockResolvedValue(path === undefined ? null : `areabusiness://${path}`);
  return render(<App />);
}

/** Starts it as someone who chose offer family A and signed in earlier. */
export function launchAs(session, path) {
  chooseOfferFamily('A');
  beginSession(session);
  return launch(path);
}

export const asEmployee = (path) => launchAs(scene.sessions.employee, path);
export const asManager = (path) => launchAs(scene.sessions.manager, path);

/** What the system does with a link while the app is open. */
export function receiveLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url: `areabusiness://${path}` }));
}

/** Android's own button. */
export const pressSystemBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const expectText = async (text) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** The native views of that kind, such as `Modal`. */
export const nativeViews = (kind, root = screen.container) =>
  root.queryAll((view) => view.type === kind);

/** On the Sign-in screen. */
export async function enterPassword(phone) {
  await type('Numero di cellulare', phone);
  await type('Password', 'maestrale27');
  await press('Accedi');
}

/** From a fresh install, with a session that the test may end. */
export async function signIn(phone, path) {
  await launch(path);
  await press(/^Famiglia di offerte A/);
  await enterPassword(phone);
}
