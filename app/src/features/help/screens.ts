import { msg } from '@lingui/core/macro';
import { customers } from '@telecom/contract/route';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { customerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface TabParams {
    Help: { topic?: string } | undefined;
  }
}

export const helpScreens: ScreenDefinition[] = [
  {
    name: 'Help',
    path: 'help',
    audiences: customers,
    tab: { label: msg`Help`, icon: LifeBuoy },
    component: customerScreen('HelpScreen'),
  },
];
