import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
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
    component: customerScreen('InboxScreen'),
  },
  {
    name: 'Thresholds',
    path: 'lines/:lineId/thresholds',
    audiences: ['employee'],
    component: customerScreen('ThresholdsScreen'),
  },
];
