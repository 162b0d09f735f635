import { randomUUID } from 'node:crypto';

export const cards = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  needsApproval: '4000 0000 0000 3220',
  timesOut: '4000 0000 0000 0119',
  answersLate: '4000 0000 0000 0077',
};

/** Asks for a top-up: by default €10 on the user's own line, with an approved card and a new key. */
export function topUp(user, options = {}) {
  const {
    line = user.line,
    amountCents = 1000,
    key = randomUUID(),
    card = cards.approved,
  } = options;
  const method = { cardNumber: card, expiry: '12/35', cvc: '123', ...options.method };
  return user.post(
    `/lines/${line.id}/top-ups`,
    { amountCents, method },
    { 'idempotency-key': key },
  );
}

export const creditOf = async (user) => (await user.read(`/lines/${user.line.id}`)).creditCents;

export const topUpsOf = async (user) => (await user.read(`/lines/${user.line.id}/top-ups`)).items;

/** Gives a function that lists what the gateway's ledger has gained since, oldest first. */
export async function watchLedger({ gateway: { ledger } }) {
  const [last] = await ledger.latest(1);
  return async () =>
    (await ledger.latest(1000)).filter(({ serial }) => serial > (last?.serial ?? 0)).reverse();
}

export const sumOf = (rows) => rows.reduce((sum, row) => sum + row.amountCents, 0);

export const takenIn = (payments) =>
  sumOf(payments.filter(({ stage }) => stage === 'succeeded' || stage === 'silent'));

export const aStoreTopUp = (line, fields) => ({
  id: `R-${randomUUID()}`,
  lineId: line.id,
  amountCents: 2000,
  channel: 'store',
  paymentRef: 'RC-1',
  createdAt: '2026-12-20T10:15:00+01:00',
  ...fields,
});
