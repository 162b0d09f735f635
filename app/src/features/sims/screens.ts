import { customers } from '@telecom/contract/route';
import { lazy } from 'react';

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
    component: lazy(() => import('./SimScreen')),
  },
  {
    name: 'LinkedSims',
    path: 'sims',
    audiences: ['employee'],
    component: lazy(() => import('./LinkedSimsScreen')),
  },
];
