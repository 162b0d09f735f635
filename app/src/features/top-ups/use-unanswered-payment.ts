import { MINUTE_MS } from '@telecom/contract/calendar';
import { useState } from 'react';

import { useSession } from '../../api/session';
import { randomId } from '../../device/random-id';

/** Whoever opens the form later than this wants a new top-up, and not another try. */
const RETRY_WINDOW_MS = 15 * MINUTE_MS;

/** A payment that was sent but got no reply may have been paid. Its key outlives a restart. */
export function useUnansweredPayment(lineId: string) {
  const [openedAt] = useState(Date.now);
  const last = useSession((state) => state.unansweredPayment);
  const isOpen = last?.lineId === lineId && openedAt - last.sentAt < RETRY_WINDOW_MS;
  const key = isOpen ? last.attempt : undefined;

  return {
    key,
    /** Gives the idempotency key. The server takes one payment for it, whatever the amounts. */
    noteSent(): string {
      const attempt = key ?? randomId();
      useSession.setState({ unansweredPayment: { lineId, attempt, sentAt: Date.now() } });
      return attempt;
    },
    noteAnswered: () => useSession.setState({ unansweredPayment: null }),
  };
}
