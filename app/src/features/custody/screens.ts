import { customers } from '@telecom/contract/route';

import { customerScreen, managerScreen } from '../../bundles/lazy';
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
    component: customerScreen('LostOrStolenScreen'),
  },
  {
    name: 'LineAccess',
    path: 'lines/:lineId/access',
    audiences: ['manager'],
    component: managerScreen('LineAccessScreen'),
  },
];
