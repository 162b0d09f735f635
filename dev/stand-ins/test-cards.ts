import type { PaymentFailure } from '@telecom/contract/features/top-ups/rules';

import type { Stage } from './ledger.ts';

interface TestCard {
  about: string;
  stage: Stage;
  reason?: PaymentFailure;
}

export const approvedCard: TestCard = { about: 'Approved', stage: 'succeeded' };

/** Any other valid number is approved. */
export const testCards: Record<string, TestCard> = {
  '4242 4242 4242 4242': approvedCard,
  '4000 0000 0000 0002': { about: 'Declined', stage: 'failed', reason: 'declined' },
  '4000 0000 0000 9995': {
    about: 'Not enough funds',
    stage: 'failed',
    reason: 'insufficientFunds',
  },
  '4000 0000 0000 3220': { about: 'The bank asks for approval', stage: 'approval' },
  '4000 0000 0000 0119': { about: 'Times out; found paid after a minute', stage: 'silent' },
  '4000 0000 0000 0077': { about: 'Approved by callback after a minute', stage: 'processing' },
};
