import type { PayStatus } from '@telecom/contract/features/devices/rules';

import { managerScreen } from '../../bundles/lazy';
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
    component: managerScreen('DevicesScreen'),
  },
];
