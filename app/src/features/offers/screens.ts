import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    Offer: { lineId: string };
    ChangeOffer: { lineId: string };
  }
}

export const offerScreens: ScreenDefinition[] = [
  {
    name: 'Offer',
    path: 'lines/:lineId/offer',
    audiences: customers,
    component: customerScreen('OfferScreen'),
  },
  {
    name: 'ChangeOffer',
    path: 'lines/:lineId/offer/change',
    audiences: customers,
    component: customerScreen('ChangeOfferScreen'),
  },
];
