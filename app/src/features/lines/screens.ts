import { msg } from '@lingui/core/macro';
import { customers } from '@telecom/contract/route';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { customerScreen, managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';
import type { LinesParams } from './listing';

declare module '../../navigation/screen' {
  interface TabParams {
    Lines: LinesParams | undefined;
  }
  interface StackParams {
    Line: { lineId: string };
  }
}

export const lineScreens: ScreenDefinition[] = [
  {
    name: 'Lines',
    path: 'lines',
    audiences: ['manager'],
    tab: { label: msg`Lines`, icon: Smartphone },
    component: managerScreen('LinesScreen'),
  },
  {
    name: 'Line',
    path: 'lines/:lineId',
    audiences: customers,
    component: customerScreen('LineScreen'),
  },
];
