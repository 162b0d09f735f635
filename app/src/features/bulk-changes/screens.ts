import { lazy } from 'react';

import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    BulkChange: { bulkChangeId: string };
  }
}

export const bulkChangeScreens: ScreenDefinition[] = [
  {
    name: 'BulkChange',
    path: 'bulk-changes/:bulkChangeId',
    audiences: ['manager'],
    component: lazy(() => import('./BulkChangeScreen')),
  },
];
