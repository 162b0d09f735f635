import type { RequestState } from '@telecom/contract/features/fixed-lines/rules';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    FixedLineRequests: { show?: RequestState } | undefined;
    FixedLineRequest: { requestId: string };
  }
}

export const fixedLineScreens: ScreenDefinition[] = [
  {
    name: 'FixedLineRequests',
    path: 'fixed-line-requests',
    audiences: ['manager'],
    component: lazyScreen(() => import('./RequestsScreen')),
  },
  {
    name: 'FixedLineRequest',
    path: 'fixed-line-requests/:requestId',
    audiences: ['manager'],
    component: lazyScreen(() => import('./RequestScreen')),
  },
];
