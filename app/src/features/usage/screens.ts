import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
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
    component: customerScreen('UsageScreen'),
  },
];
