import type { Grouping, LineCause } from '@telecom/contract/features/spend/rules';

import { managerScreen } from '../../bundles/lazy';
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
    component: managerScreen('SpendScreen'),
  },
  {
    name: 'CauseLines',
    path: 'invoices/:invoiceId/difference/:cause',
    audiences: ['manager'],
    component: managerScreen('CauseLinesScreen'),
  },
];
