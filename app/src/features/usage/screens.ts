import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Usage: { lineId: string; month?: string };
  }
}

export const usageScreens: ScreenDefinition[] = [
  {
    name: 'Usage',
    path: 'lines/:lineId/usage',
    audiences: customers,
    component: lazyScreen(() => import('./UsageScreen')),
  },
];
