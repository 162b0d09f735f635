import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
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
    component: customerScreen('SimScreen'),
  },
  {
    name: 'LinkedSims',
    path: 'sims',
    audiences: ['employee'],
    component: customerScreen('LinkedSimsScreen'),
  },
];
