import type { PayStatus } from '@telecom/contract/features/devices/rules';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Devices: { payStatus?: PayStatus } | undefined;
  }
}

export const deviceScreens: ScreenDefinition[] = [
  {
    name: 'Devices',
    path: 'devices',
    audiences: ['manager'],
    component: lazyScreen(() => import('./DevicesScreen')),
  },
];
