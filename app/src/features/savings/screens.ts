import type { SavingKind } from '@telecom/contract/features/savings/rules';
import { lazy } from 'react';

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
    component: lazy(() => import('./SavingsScreen')),
  },
];
