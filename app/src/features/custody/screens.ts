import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    LostOrStolen: { lineId: string };
    LineAccess: { lineId: string };
  }
}

export const custodyScreens: ScreenDefinition[] = [
  {
    name: 'LostOrStolen',
    path: 'lines/:lineId/lost-or-stolen',
    audiences: customers,
    component: lazyScreen(() => import('./LostOrStolenScreen')),
  },
  {
    name: 'LineAccess',
    path: 'lines/:lineId/access',
    audiences: ['manager'],
    component: lazyScreen(() => import('./LineAccessScreen')),
  },
];
