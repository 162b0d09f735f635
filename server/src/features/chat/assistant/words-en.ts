import { formatDate } from '@telecom/contract/dates';

const day = (on: string) => formatDate('en', on, 'day');

export type Words = typeof en;

export const en = {
  greeting: 'Hello! I am the automatic assistant. What would you like to know?',
  thanks: 'You are welcome. Write here whenever you need.',
  whichOne: 'I am not sure which you mean. Is it one of these?',
  missed: 'I have no answer to that. Could you put it another way?',
  missedAgain: 'I still have no answer, sorry. Would you like to talk to a person?',
  askForPerson: 'Talk to a person',
  handOff:
    'I am passing you to a person, who will see this conversation. Add any details meanwhile, but never a password, PIN, PUK or card number.',

  unknownNumber: (number: string) => `I cannot find ${number} among your lines.`,
  credit: (number: string, amount: string) => `The credit on ${number} is ${amount}.`,
  creditCovers: (fee: string, on: string) => `That covers the ${fee} renewal on ${day(on)}.`,
  creditFallsShort: (fee: string, on: string) =>
    `That is not enough for the ${fee} renewal on ${day(on)}.`,
  noCredit: (number: string) => `${number} has no credit: its costs go on the company’s invoice.`,
  renewal: ({ number, offer, fee, on }: Record<'number' | 'offer' | 'fee' | 'on', string>) =>
    `${offer} on ${number} renews on ${day(on)} for ${fee}, options included. The counters reset that day.`,

  leftUntil: (number: string, on: string) => `Left on ${number} until the renewal on ${day(on)}:`,
  metrics: { data: 'Data', minutes: 'Minutes', sms: 'SMS' },
  partOf: (part: string, total: string) => `${part} of ${total}`,
  unlimited: 'unlimited',
  notIncluded: 'not included',
  poolLeft: (left: string) =>
    `The shared pool has ${left} left. For one line, ask again with its number.`,

  noTopUps: (number: string) => `I see no top-ups on ${number}.`,
  lastTopUp: (number: string, amount: string, at: string) =>
    `The last top-up on ${number} was ${amount}, on ${formatDate('en', at, 'date')}.`,
  topUpOutcomes: {
    succeeded: 'It succeeded.',
    pending: 'It is still pending: there is no need to pay again.',
    failed: 'It failed, so the credit did not change.',
    declined: 'The bank declined it, and nothing was charged.',
    insufficientFunds: 'The card did not have enough funds, and nothing was charged.',
    cardExpired: 'The card had expired, and nothing was charged.',
    notApproved: 'It was not approved with the bank, and nothing was charged.',
    notCharged: 'It was interrupted, and nothing was charged.',
    creditRejected: 'We could not add the credit, so the card gets a full refund.',
  },

  countryIncluded: (country: string, dataLeft: string | null) =>
    `${country}: your offer applies as in Italy${dataLeft ? `, with ${dataLeft} left to use there` : ''}. Prices beyond the offer:`,
  countryNotIncluded: (country: string) => `${country}: not included in your offer. Prices:`,
  prices: {
    callOutCents: 'Calls made, per minute',
    callInCents: 'Calls received, per minute',
    smsCents: 'Each SMS',
    dataGbCents: 'Each GB of data',
  },
  partners: (names: string) => `Partner operators: ${names}`,

  nothingUnpaid: 'There is no invoice to pay.',
  unpaid: (count: number, amount: string) =>
    `There ${count === 1 ? 'is 1 invoice' : `are ${count} invoices`} to pay, for ${amount}.`,
  overdue: (count: number) =>
    count > 1 ? `${count} are overdue.` : `${count || 'None'} is overdue.`,

  noRequests: 'Your company has no fixed-line requests.',
  moreRequests: 'More requests are open.',
  visit: (on: string) => `the technician’s visit is set for ${formatDate('en', on, 'fullDay')}.`,
  requestSteps: {
    received: 'we have the request, and the technical check comes next.',
    check: 'the technical check is under way.',
    scheduled: 'the activation is scheduled.',
    activated: 'the line is active.',
    cancelled: 'the request was cancelled.',
  },
};
