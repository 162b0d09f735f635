import { customers } from '@telecom/contract/route';

import { customerScreen } from '../../bundles/lazy';
import type { ScreenDefinition } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface StackParams {
    /** A wide window shows the country `iso2` beside the list. */
    Abroad: { lineId?: string; iso2?: string; q?: string } | undefined;
    Country: { iso2: string; lineId?: string };
  }
}

export const abroadScreens: ScreenDefinition[] = [
  {
    name: 'Abroad',
    path: 'abroad',
    audiences: customers,
    component: customerScreen('AbroadScreen'),
  },
  {
    name: 'Country',
    path: 'abroad/:iso2',
    audiences: customers,
    component: customerScreen('AbroadScreen'),
  },
];
