import { formatDate } from '@telecom/contract/dates';
import { formatEuros } from '@telecom/contract/money';
import { formatPhone } from '@telecom/contract/phone';
import { formatCount, formatData } from '@telecom/contract/quantity';

import { formatAmount, type Wording } from './facts.ts';

const thresholdTitles = {
  data: { 80: 'Hai usato l’80% dei dati', 100: 'Dati esauriti' },
  minutes: { 80: 'Hai usato l’80% dei minuti', 100: 'Minuti esauriti' },
  sms: { 80: 'Hai usato l’80% degli SMS', 100: 'SMS esauriti' },
};

const requests = (target: string | null) => ({
  changeOffer: `passare a ${target}`,
  addOption: `attivare ${target}`,
  removeOption: `disattivare ${target}`,
  blockSim: 'bloccare la SIM',
  unblockSim: 'sbloccare la SIM',
  replaceSim: 'sostituire la SIM',
});

export const it: Wording = {
  types: {
    threshold: ({ number, metric, percent, used, total }) => ({
      title: thresholdTitles[metric][percent],
      body: `La linea ${formatPhone(number)} è a ${formatAmount(metric, used)} su ${formatAmount(metric, total)}.`,
    }),
    roamingData: ({ number, used, total }) => ({
      title: used < total ? 'Usato l’80% dei dati all’estero' : 'Dati all’estero esauriti',
      body: `La linea ${formatPhone(number)} ha usato ${formatData(used)} su ${formatData(total)} all’estero.`,
    }),
    overdueInvoice: ({ number, amountCents, dueAt }) => ({
      title: 'Una fattura è scaduta',
      body: `La fattura ${number} di ${formatEuros(amountCents)}, con scadenza ${formatDate('it', dueAt, 'date')}, non risulta pagata.`,
    }),
    invalidPayment: () => ({
      title: 'Controlla il metodo di pagamento',
      body: 'Non è più valido, quindi non possiamo addebitare le fatture.',
    }),
    poolLow: ({ used, total }) => ({
      title: 'Usato l’80% dei giga condivisi',
      body: `Le tue linee hanno usato ${formatData(used)} su ${formatData(total)}.`,
    }),
    poolExhausted: ({ total }) => ({
      title: 'Giga condivisi esauriti',
      body: `Le tue linee hanno raggiunto il limite di ${formatData(total)}.`,
    }),
    fixedActivated: ({ address }) => ({
      title: 'Linea fissa attivata',
      body: `La linea in ${address} è pronta all’uso.`,
    }),
    orderDecided({ number, orderType, status, reason, targetName }) {
      const request = `Linea ${formatPhone(number)}: la richiesta di ${requests(targetName)[orderType]}`;
      return status === 'done'
        ? { title: 'Richiesta completata', body: `${request} è confermata.` }
        : {
            title: 'Richiesta non accolta',
            body: `${request} non è andata a buon fine. ${reason ?? ''}`.trim(),
          };
    },
    bulkChangeDecided: ({ optionName, done, rejected }) => ({
      title: 'Modifica su più linee conclusa',
      body: `${optionName}. Linee confermate: ${formatCount(done)}; non accolte: ${formatCount(rejected)}.`,
    }),
    topUpRejected: ({ number, amountCents }) => ({
      title: 'Ricarica non accreditata',
      body: `Non abbiamo potuto accreditare ${formatEuros(amountCents)} sulla linea ${formatPhone(number)}. L’importo torna sulla tua carta.`,
    }),
    simLost: ({ number, isRejected }) =>
      isRejected
        ? {
            title: 'SIM smarrita non bloccata',
            body: `Il blocco della linea ${formatPhone(number)} è stato rifiutato: la SIM potrebbe funzionare ancora.`,
          }
        : {
            title: 'Furto o smarrimento di una SIM',
            body: `È stato chiesto il blocco della linea ${formatPhone(number)}. Dopo la conferma potrai sbloccare o sostituire la SIM.`,
          },
    agentReply: () => ({
      title: 'Un operatore ti ha risposto',
      body: 'Leggi la risposta nella chat dell’app.',
    }),
    promotion: ({ title, validUntil }) => ({
      title: 'Una promozione per la tua azienda',
      body: `${title}. Scadenza: ${formatDate('it', validUntil, 'date')}.`,
    }),
  },
  several: (count) => `${count} nuovi avvisi`,
  more: (count) => (count === 1 ? 'Un altro avviso nell’app.' : `Altri ${count} avvisi nell’app.`),
  mailFooter: 'Ricevi questa e-mail perché l’app era chiusa. Puoi disattivarla nelle Impostazioni.',
};
