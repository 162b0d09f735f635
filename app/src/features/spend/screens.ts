import type { Grouping, LineCause } from '@telecom/contract/features/spend/rules';

import { lazyScreen } from '../../navigation/lazy-screen';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Spend: { by?: Grouping; month?: string } | undefined;
    CauseLines: { invoiceId: string; cause: LineCause };
  }
}

export const spendScreens: ScreenDefinition[] = [
  {
    name: 'Spend',
    path: 'spend',
    audiences: ['manager'],
    component: lazyScreen(() => import('./SpendScreen')),
  },
  {
    name: 'CauseLines',
    path: 'invoices/:invoiceId/difference/:cause',
    audiences: ['manager'],
    component: lazyScreen(() => import('./CauseLinesScreen')),
  },
];
