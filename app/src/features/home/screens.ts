import { msg } from '@lingui/core/macro';
import House from 'lucide-react-native/icons/house';

import { customerScreen } from '../../bundles/lazy';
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
    component: customerScreen('HomeScreen'),
  },
];
