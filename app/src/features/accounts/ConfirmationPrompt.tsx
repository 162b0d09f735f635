import { lazy, Suspense } from 'react';

import { useIsConfirmationAsked } from '../../api/confirmation';

const ConfirmationSheet = lazy(() => import('./ConfirmationSheet'));

export function ConfirmationPrompt() {
  return <Suspense>{useIsConfirmationAsked() && <ConfirmationSheet />}</Suspense>;
}
