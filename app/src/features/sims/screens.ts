import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Sim: { lineId: string };
    LinkedSims: undefined;
  }
}

export const simScreens: ScreenDefinition[] = [
  {
    name: 'Sim',
    path: 'lines/:lineId/sim',
    audiences: customers,
    component: lazyScreen(() => import('./SimScreen')),
  },
  {
    name: 'LinkedSims',
    path: 'sims',
    audiences: ['employee'],
    component: lazyScreen(() => import('./LinkedSimsScreen')),
  },
];
