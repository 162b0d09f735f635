import { customers } from '@telecom/contract/route';

import { customerScreen, managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    /** With `topUpId`, it shows the outcome of that payment in place of the form. */
    TopUp: { lineId: string; topUpId?: string };
    TopUps: { lineId: string };
    TopUpDetail: { topUpId: string };
    CompanyTopUps: { lineId?: string } | undefined;
  }
}

export const topUpScreens: ScreenDefinition[] = [
  {
    name: 'TopUp',
    path: 'lines/:lineId/top-up',
    audiences: customers,
    component: customerScreen('TopUpScreen'),
  },
  {
    name: 'TopUps',
    path: 'lines/:lineId/top-ups',
    audiences: customers,
    component: customerScreen('TopUpsScreen'),
  },
  {
    name: 'TopUpDetail',
    path: 'top-ups/:topUpId',
    audiences: customers,
    component: customerScreen('TopUpDetailScreen'),
  },
  {
    name: 'CompanyTopUps',
    path: 'top-ups',
    audiences: ['manager'],
    component: managerScreen('CompanyTopUpsScreen'),
  },
];
