import { customers } from '@telecom/contract/route';

import { lazyScreen } from '../../navigation/lazy-screen';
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
    component: lazyScreen(() => import('./CoverageScreen')),
  },
];
