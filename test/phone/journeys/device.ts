import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Location from 'expo-location';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert, DeviceEventEmitter, Keyboard, StyleSheet } from 'react-native';

import { endSession } from '../../../app/src/api/session';
import { openInBrowser } from '../../../app/src/device/browser';
import { locate } from '../../../app/src/device/location';
import { asEmployee, enterPassword, expectText, launch, nativeViews, press, scene } from '../phone';

/** It covers the lowest 300 points of a frame that ends at 810. */
const keyboard = { endCoordinates: { screenY: 510, height: 334 } };
const frame = { persist() {}, nativeEvent: { layout: { y: 47, height: 763 } } };

const tell = (...events) =>
  act(async () => events.forEach((event) => DeviceEventEmitter.emit(event, keyboard)));
const showKeyboard = () => tell('keyboardWillShow', 'keyboardDidShow');
const hideKeyboard = () => tell('keyboardWillHide', 'keyboardDidHide');

async function expectRoomForKeyboard(label) {
  let view = await screen.findByLabelText(label);
  while (!view.props.onLayout || StyleSheet.flatten(view.props.style)?.paddingBottom !== 0) {
    // The screen beneath a sheet cannot make room for it.
    expect(view.type).not.toBe('Modal');
    view = view.parent;
  }
  await fireEvent(view, 'layout', frame);
  await showKeyboard();
  expect(view).toHaveStyle({ paddingBottom: 300 });
  await hideKeyboard();
  expect(view).toHaveStyle({ paddingBottom: 0 });
}

afterEach(() => void jest.useRealTimers());

test('Sign-in makes room for the keyboard', async () => {
  await launch();
  await press(/^Famiglia di offerte A/);
  await expectRoomForKeyboard('Password');
});

test('the chat makes room for the keyboard', async () => {
  await asEmployee('chat');
  await expectRoomForKeyboard('Il tuo messaggio');
});

test('a sheet is never under the keyboard, turns with the phone, and closes on Back', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await asEmployee('sims');
  await showKeyboard();
  await press('Aggiungi SIM');
  expect(dismiss).toHaveBeenCalled();
  await hideKeyboard();
  await expectRoomForKeyboard(/^Numero/);

  const [sheet] = nativeViews('Modal');
  expect(sheet.props.supportedOrientations).toContain('landscape');
  await fireEvent(sheet, 'requestClose');
  expect(nativeViews('Modal')).toHaveLength(0);
  await expectText('Aggiungi SIM');
});

test.each([
  ['a screen', '', 'Dati rimasti', { url: '/lines/L-101' }],
  ['a list', 'lines/L-101/top-ups', 'Riuscita', { url: '/lines/L-101/top-ups', params: {} }],
])('pulling %s reads it again', async (_, path, content, read) => {
  const request = jest.spyOn(axios, 'request');
  await asEmployee(path);
  await expectText(content);
  const list = nativeViews('RCTScrollView').findLast(({ props }) => props.refreshControl);
  const control = () => list.props.refreshControl.props;

  request.mockClear();
  await act(() => {
    control().onRefresh();
    expect(request).toHaveBeenCalledWith(expect.objectContaining(read));
  });
  await waitFor(() => expect(control().refreshing).toBe(false));
});

test('the link that opened the app is not followed again for the next user', async () => {
  await asEmployee('chat');
  await screen.findByLabelText('Il tuo messaggio');
  await act(() => endSession());
  await enterPassword('348 100 0002');
  await expectText('Dati rimasti');
  expect(screen.queryByLabelText('Il tuo messaggio')).toBeNull();
});

test('a phone with no browser says so', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockReturnValue();
  await launch();
  await expectText('Scegli la tua offerta');
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await openInBrowser(scene.panelUrl);
  expect(alert).toHaveBeenCalledWith('La pagina non si è aperta', expect.any(String));
});

test('a position that never comes is given up', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  const located = locate();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await located).toBe('unavailable');
});
