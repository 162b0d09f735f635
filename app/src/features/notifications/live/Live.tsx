import { lazy, Suspense, type ComponentType } from 'react';

import type { Audience } from '../../../navigation/screen';

// If its script cannot be fetched the app goes on, and the user refreshes by hand.
const LiveAlerts = lazy<ComponentType>(() =>
  import('../../../bundles/customer').then(
    (bundle) => ({ default: bundle.LiveAlerts }),
    () => ({ default: () => null }),
  ),
);

export function Live({ audience }: { audience: Audience }) {
  const isCustomer = audience === 'employee' || audience === 'manager';
  return <Suspense>{isCustomer && <LiveAlerts />}</Suspense>;
}
