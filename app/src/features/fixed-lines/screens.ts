import type { RequestState } from '@telecom/contract/features/fixed-lines/rules';

import { managerScreen } from '../../bundles/lazy';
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
    component: managerScreen('RequestsScreen'),
  },
  {
    name: 'FixedLineRequest',
    path: 'fixed-line-requests/:requestId',
    audiences: ['manager'],
    component: managerScreen('RequestScreen'),
  },
];
