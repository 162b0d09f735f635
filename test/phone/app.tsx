import { beforeEach } from '@jest/globals';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';

import { endSession } from '../../app/src/api/session';
import { App } from '../../app/src/App';
import { usePreferences } from '../../app/src/device/preferences';

configure({ asyncUtilTimeout: 30_000 });

export function forgetInstall() {
  usePreferences.setState(usePreferences.getInitialState(), true);
}

beforeEach(() => {
  // A real server answers when it will, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  endSession();
  forgetInstall();
});

export const launch = () => render(<App />);
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** From a fresh install to Home, with one of the demo's logins of family A. */
export async function signIn(login) {
  await launch();
  await press('Famiglia di offerte A');
  if (login.includes('@')) await press('Referente', 'radio');
  await type(login.includes('@') ? 'E-mail' : 'Numero di cellulare', login);
  await type('Password', 'maestrale27');
  await press('Accedi');
}
