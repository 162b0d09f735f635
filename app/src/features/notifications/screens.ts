import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Thresholds: { lineId: string };
    Inbox: undefined;
  }
}

export const notificationScreens: ScreenDefinition[] = [
  {
    name: 'Inbox',
    path: 'notifications',
    audiences: customers,
    component: lazyScreen(() => import('./InboxScreen')),
  },
  {
    name: 'Thresholds',
    path: 'lines/:lineId/thresholds',
    audiences: ['employee'],
    component: lazyScreen(() => import('./ThresholdsScreen')),
  },
];
