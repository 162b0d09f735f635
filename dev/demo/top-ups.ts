import { topUpAmountsCents } from '@telecom/contract/features/top-ups/rules';

import { seededRandom } from '../random.ts';
import type { DemoLine } from './fleet.ts';
import type { DemoPart } from './part.ts';

/** Only the past has them: from the first day on, a line's credit moves by what is done in the app. */
export const demoTopUps: DemoPart = {
  onDay: ({ fleet, firstDay }, day) => ({
    topUps: day < firstDay ? fleet.flatMap((line) => topUpsOn(line, day)) : [],
  }),
};

/** Lines with less have never been topped up, which shows the empty list. */
const LEAST_CREDIT_CENTS = 500;

function topUpsOn({ id, status, creditCents }: DemoLine, day: string) {
  if (status !== 'active' || (creditCents ?? 0) < LEAST_CREDIT_CENTS) return [];
  const random = seededRandom('top-ups', id, day);
  if (!random.chance(0.04)) return [];

  const channel = random.pick(['store', 'auto']);
  return {
    id: `R-${id}-${day}`,
    lineId: id,
    amountCents: channel === 'auto' ? 1000 : random.pick(topUpAmountsCents),
    channel,
    status: channel === 'auto' && random.chance(0.2) ? 'failed' : 'succeeded',
    paymentRef: `RC-${random.digits(8)}`,
    createdAt: `${day}T${random.int(10, 17)}:${random.int(10, 59)}:00Z`,
  };
}
