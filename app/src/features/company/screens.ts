import { msg } from '@lingui/core/macro';
import House from 'lucide-react-native/icons/house';

import { managerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface TabParams {
    ManagerHome: undefined;
  }
  interface StackParams {
    Promotion: { promotionId: string };
  }
}

export const companyScreens: ScreenDefinition[] = [
  {
    name: 'ManagerHome',
    path: '',
    audiences: ['manager'],
    tab: { label: msg`Home`, icon: House },
    component: managerScreen('ManagerHomeScreen'),
  },
  {
    name: 'Promotion',
    path: 'promotions/:promotionId',
    audiences: ['manager'],
    component: managerScreen('PromotionScreen'),
  },
];
