import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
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
    component: lazyScreen(() => import('./TopUpScreen')),
  },
  {
    name: 'TopUps',
    path: 'lines/:lineId/top-ups',
    audiences: customers,
    component: lazyScreen(() => import('./TopUpsScreen')),
  },
  {
    name: 'TopUpDetail',
    path: 'top-ups/:topUpId',
    audiences: customers,
    component: lazyScreen(() => import('./TopUpDetailScreen')),
  },
  {
    name: 'CompanyTopUps',
    path: 'top-ups',
    audiences: ['manager'],
    component: lazyScreen(() => import('./CompanyTopUpsScreen')),
  },
];
