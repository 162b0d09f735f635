import { formatDate } from '@telecom/contract/dates';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { formatAmount, type Wording } from './facts.ts';

const thresholdTitles = {
  data: { 80: '80% of data used', 100: 'Data used up' },
  minutes: { 80: '80% of minutes used', 100: 'Minutes used up' },
  sms: { 80: '80% of SMS used', 100: 'SMS used up' },
};

const requests = (target: string | null) => ({
  changeOffer: `move to ${target}`,
  addOption: `activate ${target}`,
  removeOption: `deactivate ${target}`,
  blockSim: 'block the SIM',
  unblockSim: 'unblock the SIM',
  replaceSim: 'replace the SIM',
});

export const en: Wording = {
  types: {
    threshold: ({ number, metric, percent, used, total }) => ({
      title: thresholdTitles[metric][percent],
      body: `Line ${formatPhone(number)} has used ${formatAmount(metric, used)} out of ${formatAmount(metric, total)}.`,
    }),
    roamingData: ({ number, used, total }) => ({
      title: used < total ? '80% of data abroad used' : 'Data abroad used up',
      body: `Line ${formatPhone(number)} has used ${formatData(used)} out of ${formatData(total)} abroad.`,
    }),
    overdueInvoice: ({ number, amountCents, dueAt }) => ({
      title: 'An invoice is overdue',
      body: `Invoice ${number} for ${formatEuros(amountCents)} was due on ${formatDate('en', dueAt, 'date')}.`,
    }),
    invalidPayment: () => ({
      title: 'Check your payment method',
      body: 'It is no longer valid, so invoices cannot be collected.',
    }),
    poolLow: ({ used, total }) => ({
      title: '80% of shared data used',
      body: `Your lines have used ${formatData(used)} out of ${formatData(total)}.`,
    }),
    poolExhausted: ({ total }) => ({
      title: 'Shared data used up',
      body: `Your lines have used all ${formatData(total)}.`,
    }),
    fixedActivated: ({ address }) => ({
      title: 'Fixed line activated',
      body: `The line at ${address} is ready to use.`,
    }),
    orderDecided({ number, orderType, status, reason, targetName }) {
      const request = `Line ${formatPhone(number)}: your request to ${requests(targetName)[orderType]}`;
      return status === 'done'
        ? { title: 'Request completed', body: `${request} is confirmed.` }
        : {
            title: 'Request not accepted',
            body: `${request} did not go through. ${reason ?? ''}`.trim(),
          };
    },
    bulkChangeDecided: ({ optionName, done, rejected }) => ({
      title: 'Change to several lines finished',
      body: `${optionName}. Lines confirmed: ${formatCount(done)}; not accepted: ${formatCount(rejected)}.`,
    }),
    topUpRejected: ({ number, amountCents }) => ({
      title: 'Top-up not credited',
      body: `We could not add ${formatEuros(amountCents)} to line ${formatPhone(number)}. The money goes back to your card.`,
    }),
    simLost: ({ number, isRejected }) =>
      isRejected
        ? {
            title: 'Lost SIM not blocked',
            body: `The block of line ${formatPhone(number)} was rejected, so its SIM may still work.`,
          }
        : {
            title: 'A SIM is lost or stolen',
            body: `A block of line ${formatPhone(number)} has been requested. Once it is confirmed, you can unblock or replace the SIM.`,
          },
    agentReply: () => ({
      title: 'An agent has replied',
      body: 'Read the answer in the app’s chat.',
    }),
    promotion: ({ title, validUntil }) => ({
      title: 'A promotion for your company',
      body: `${title}, until ${formatDate('en', validUntil, 'date')}.`,
    }),
  },
  several: (count) => `${count} new alerts`,
  more: (count) => `${count} more in the app.`,
  mailFooter: 'You get this e-mail because the app was closed. You can turn it off in Settings.',
};
