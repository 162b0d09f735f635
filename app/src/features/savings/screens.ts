import type { SavingKind } from '@telecom/contract/features/savings/rules';

import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Savings: { show?: SavingKind | 'kept' } | undefined;
  }
}

export const savingScreens: ScreenDefinition[] = [
  {
    name: 'Savings',
    path: 'savings',
    audiences: ['manager'],
    component: managerScreen('SavingsScreen'),
  },
];
