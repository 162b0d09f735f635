// A payment that was sent but got no reply may have been paid. It is remembered through a restart.
import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@telecom/contract/calendar';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';

import { apiQuery } from '../../api/queries';
import { useSession } from '../../api/session';
import { randomId } from '../../device/random-id';

/** After this long, the same amount is taken for a new top-up and not for another try. */
const RETRY_WINDOW_MS = 15 * MINUTE_MS;

function unansweredOn(lineId: string, { unansweredPayment: last } = useSession.getState()) {
  return last?.lineId === lineId && Date.now() - last.sentAt < RETRY_WINDOW_MS ? last : undefined;
}

const keyOf = ({ attempt, amountCents }: { attempt: string; amountCents: number }) =>
  `${attempt}-${amountCents}`;

/** Gives its idempotency key. Until it is answered, the same amount again gets the same key. */
export function notePaymentSent(lineId: string, amountCents: number): string {
  const attempt = unansweredOn(lineId)?.attempt ?? randomId();
  const unansweredPayment = { lineId, attempt, amountCents, sentAt: Date.now() };
  useSession.setState({ unansweredPayment });
  return keyOf(unansweredPayment);
}

export function notePaymentAnswered(): void {
  useSession.setState({ unansweredPayment: null });
}

/** The top-up that the line's unanswered payment made, once the server is known to have one. */
export function useMissedAnswer(
  lineId: string,
  { enabled }: { enabled: boolean },
): TopUp | undefined {
  const payment = useSession((state) => unansweredOn(lineId, state));
  const query = { attempt: payment ? keyOf(payment) : '' };
  return useQuery({
    ...apiQuery('listTopUps', { params: { lineId }, query }),
    enabled: enabled && payment !== undefined,
    gcTime: 0,
  }).data?.items[0];
}
