// Driven by the app's own list of screens. A new path parameter needs a value in `../server.ts`.
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import axios from 'axios';
import { Platform, View } from 'react-native';

import { chooseOfferFamily } from '../../../app/src/device/preferences';
import { screens } from '../../../app/src/features/screens';
import { launch, launchAs, nativeViews, pressSystemBack, receiveLink, scene } from '../phone';

const failedRequests = [];
const components = screens.map(({ component }) => component);
let watcher;

beforeAll(() => {
  for (const definition of screens) definition.component = marked(definition);
  watcher = axios.interceptors.response.use(undefined, (error) => {
    failedRequests.push(`${error.config.url}: ${error.message}`);
    throw error;
  });
});

afterAll(() => {
  for (const [index, component] of components.entries()) screens[index].component = component;
  axios.interceptors.response.eject(watcher);
});

function marked({ name, component: Screen }) {
  return (props) => (
    <Marker name={name}>
      <Screen {...props} />
    </Marker>
  );
}

/** Has the screen's name as its test id, while that is on top and waits for no reply. */
function Marker({ name, children }) {
  const [isOnTop, isWaiting] = [useIsFocused(), useIsFetching() > 0];
  return <View testID={isOnTop && !isWaiting ? name : undefined}>{children}</View>;
}

function launchFor(audience) {
  if (audience === 'signedOut') chooseOfferFamily('A');
  return scene.sessions[audience] ? launchAs(scene.sessions[audience]) : launch();
}

async function open({ name, path }) {
  await receiveLink(path.replace(/:(\w+)\??/g, (_, parameter) => scene.parameters[parameter]));
  return waitFor(() => {
    const view = screen.getByTestId(name);
    expect(within(view).queryAllByLabelText('Caricamento').length).toBe(0);
    return view;
  });
}

function goBack(view) {
  if (Platform.OS === 'android') return pressSystemBack();
  return fireEvent.press(within(view).getByLabelText('Indietro'));
}

test.each([...new Set(screens.flatMap(({ audiences }) => audiences))])(
  'each %s screen opens by its link, draws its data inside the safe area, and leads back',
  async (audience) => {
    const [first, ...others] = screens.filter(({ audiences }) => audiences.includes(audience));
    await launchFor(audience);
    await screen.findByTestId(first.name);

    for (const definition of [first, ...others]) {
      const { name, tab } = definition;
      const view = await open(definition);
      const [frame] = nativeViews('RNCSafeAreaView', view);
      expect({ name, failedRequests, ...frame?.props.edges }).toEqual({
        name,
        failedRequests: [],
        top: 'additive',
        left: 'additive',
        right: 'additive',
        // The tab bar keeps clear of the home bar by itself.
        bottom: tab ? 'off' : 'additive',
      });
      expect(frame.queryAll(({ props }) => props['aria-level'] === 1)).toHaveLength(1);

      if (tab || definition === first) continue;
      await goBack(view);
      expect(view).not.toBeOnTheScreen();
    }
  },
);
