import { formatCardNumber, hasExpired } from '@telecom/contract/features/top-ups/card';
import { API_BASE } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import { todayInRome } from '@telecom/server/clock';
import type {
  PaymentNotice,
  PaymentProvider,
  PaymentState,
} from '@telecom/server/operator/payment-provider';
import { isSameSecret, sign } from '@telecom/server/secrets';

import { openLedger, type Payment } from './ledger.ts';
import type { Surroundings } from './surroundings.ts';
import { approvedCard, testCards } from './test-cards.ts';

const SIGNATURE_HEADER = 'gateway-signature';
const signatureOf = (body: string) => sign('the simulated gateway’s key', 'callback', body);

/** What becomes of a payment that is left alone. */
const lapses = [
  { from: 'open', minutes: 15, to: 'failed', reason: 'notCharged', callsBack: false },
  { from: 'approval', minutes: 15, to: 'failed', reason: 'notApproved', callsBack: true },
  { from: 'processing', minutes: 1, to: 'succeeded', reason: undefined, callsBack: true },
  { from: 'silent', minutes: 1, to: 'succeeded', reason: undefined, callsBack: false },
] as const;

/** Stands in for the payment gateway, and for the banks behind it. */
export async function createGateway(surroundings: Surroundings) {
  const { clock, addresses, routines } = surroundings;
  const ledger = await openLedger(surroundings);

  function stateOf({ sessionId, serial, stage, amountCents, reason }: Payment): PaymentState {
    const transactionId = `PG-${serial}`;
    switch (stage) {
      case 'succeeded':
      case 'refunded':
        return { status: 'succeeded', amountCents, transactionId };
      case 'failed':
        return { status: 'failed', reason: reason ?? 'declined', transactionId };
      case 'approval':
        return { status: 'pending', approvalUrl: `${addresses.panel}/bank/${sessionId}` };
      default:
        return { status: 'pending' };
    }
  }

  async function statusOf(sessionId: string) {
    const payment = await ledger.find(sessionId);
    if (!payment) throw new Error('The gateway has no such session.');
    return stateOf(payment);
  }

  const provider = {
    createSession: ledger.open,
    statusOf,

    async charge(sessionId, { cardNumber, expiry }) {
      const { stage, reason } = hasExpired(expiry, todayInRome(clock))
        ? ({ stage: 'failed', reason: 'cardExpired' } as const)
        : (testCards[formatCardNumber(cardNumber)] ?? approvedCard);
      const payment = await ledger.move(sessionId, 'open', stage, reason);
      if (!payment) throw new Error('This session is not open.');
      if (stage === 'silent') throw new Error('The gateway timed out.');
      return stateOf(payment);
    },

    async verifyCallback({ bytes, headers }) {
      const body = Buffer.from(bytes).toString();
      const isSigned = isSameSecret(String(headers[SIGNATURE_HEADER]), signatureOf(body));
      return isSigned ? JSON.parse(body) : null;
    },

    async refund(sessionId) {
      await ledger.move(sessionId, 'succeeded', 'refunded');
    },
  } satisfies PaymentProvider;

  /** Gives the HTTP status of the server's answer. */
  async function sendCallback(notice: PaymentNotice): Promise<number> {
    const body = JSON.stringify(notice);
    const response = await fetch(addresses.server + API_BASE + routes.receivePaymentCallback.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signatureOf(body) },
      body,
    });
    return response.status;
  }

  const announce = (payment: Payment) =>
    sendCallback({ sessionId: payment.sessionId, state: stateOf(payment) });

  routines.push(async () => {
    for (const { from, minutes, to, reason, callsBack } of lapses) {
      for (const { sessionId } of await ledger.waitingIn(from, minutes)) {
        const payment = await ledger.move(sessionId, from, to, reason);
        if (payment && callsBack) await announce(payment);
      }
    }
  });

  /** What the cardholder answers on the bank's page. */
  async function answerBank(sessionId: string, approves: boolean): Promise<void> {
    const payment = await (approves
      ? ledger.move(sessionId, 'approval', 'succeeded')
      : ledger.move(sessionId, 'approval', 'failed', 'notApproved'));
    if (payment) await announce(payment);
  }

  return { ...provider, ledger, sendCallback, answerBank };
}
