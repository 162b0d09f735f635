import { msg } from '@lingui/core/macro';
import { customers } from '@telecom/contract/route';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';
import type { LinesParams } from './listing';

declare module '../../navigation/screen' {
  interface TabParams {
    Lines: LinesParams | undefined;
  }
  interface StackParams {
    Line: { lineId: string };
  }
}

export const lineScreens: ScreenDefinition[] = [
  {
    name: 'Lines',
    path: 'lines',
    audiences: ['manager'],
    tab: { label: msg`Lines`, icon: Smartphone },
    component: lazyScreen(() => import('./LinesScreen')),
  },
  {
    name: 'Line',
    path: 'lines/:lineId',
    audiences: customers,
    component: lazyScreen(() => import('./LineScreen')),
  },
];
