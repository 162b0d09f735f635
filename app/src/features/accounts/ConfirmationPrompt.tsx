import { lazy, Suspense } from 'react';

import { useIsConfirmationAsked } from '../../api/confirmation';

const ConfirmationSheet = lazy(() =>
  import('../../bundles/customer').then((bundle) => ({ default: bundle.ConfirmationSheet })),
);

export function ConfirmationPrompt() {
  return <Suspense>{useIsConfirmationAsked() && <ConfirmationSheet />}</Suspense>;
}
