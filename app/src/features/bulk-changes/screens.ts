import type { LineOutcome } from '@telecom/contract/features/bulk-changes/rules';

import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    BulkChange: { bulkChangeId: string; outcome?: LineOutcome };
  }
}

export const bulkChangeScreens: ScreenDefinition[] = [
  {
    name: 'BulkChange',
    path: 'bulk-changes/:bulkChangeId',
    above: 'Lines',
    audiences: ['manager'],
    component: managerScreen('BulkChangeScreen'),
  },
];
