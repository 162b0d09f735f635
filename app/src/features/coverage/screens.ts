import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Coverage: undefined;
  }
}

export const coverageScreens: ScreenDefinition[] = [
  {
    name: 'Coverage',
    path: 'coverage',
    audiences: customers,
    component: customerScreen('CoverageScreen'),
  },
];
