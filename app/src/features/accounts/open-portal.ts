import type { OfferFamily } from '@telecom/contract/features/accounts/rules';

import { call } from '../../api/call';
import type { Attempt } from '../../api/use-attempt';
import { openInBrowser } from '../../device/browser';

/** Opens the family's web portal. Call it straight from a tap, through `useAction`. */
export function openPortal(family: OfferFamily): Attempt {
  const portals = call('getPortals');
  void openInBrowser(portals.map((addresses) => addresses[family]).unwrapOr(undefined));
  return portals;
}
