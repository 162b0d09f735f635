import { msg } from '@lingui/core/macro';
import House from 'lucide-react-native/icons/house';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface TabParams {
    Home: undefined;
  }
}

export const homeScreens: ScreenDefinition[] = [
  {
    name: 'Home',
    path: '',
    audiences: ['employee'],
    tab: { label: msg`Home`, icon: House },
    component: lazyScreen(() => import('./HomeScreen')),
  },
];
