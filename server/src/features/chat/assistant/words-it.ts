import { formatDate } from '@telecom/contract/dates';

import type { Words } from './words-en.ts';

/** With its weekday a date needs no article, which would change with the number: il 7, l’8. */
const day = (on: string) => formatDate('it', on, 'fullDay');

export const it: Words = {
  greeting: 'Ciao! Sono l’assistente automatico. Cosa vuoi sapere?',
  thanks: 'Di nulla. Scrivi qui quando ti serve.',
  whichOne: 'Non sono sicuro di aver capito. Intendi una di queste?',
  missed: 'A questo non so rispondere. Puoi dirlo con altre parole?',
  missedAgain: 'Mi dispiace, non trovo ancora una risposta. Vuoi parlare con una persona?',
  askForPerson: 'Parla con una persona',
  handOff:
    'Ti passo a una persona, che vedrà questa conversazione. Intanto aggiungi pure dei dettagli, ma mai password, PIN, PUK o numeri di carta.',

  unknownNumber: (number) => `Non trovo il ${number} tra le tue linee.`,
  credit: (number, amount) => `Il credito del ${number} è ${amount}.`,
  creditCovers: (fee, on) => `Basta per il rinnovo da ${fee} di ${day(on)}.`,
  creditFallsShort: (fee, on) => `Non basta per il rinnovo da ${fee} di ${day(on)}.`,
  noCredit: (number) => `Il ${number} non ha credito: i suoi costi vanno nella fattura aziendale.`,
  renewal: ({ number, offer, fee, on }) =>
    `${offer} sul ${number} si rinnova ${day(on)} a ${fee}, opzioni comprese. Quel giorno i contatori ripartono da zero.`,

  leftUntil: (number, on) => `Sul ${number}, fino al rinnovo di ${day(on)}, restano:`,
  metrics: { data: 'Dati', minutes: 'Minuti', sms: 'SMS' },
  partOf: (part, total) => `${part} su ${total}`,
  unlimited: 'illimitati',
  notIncluded: 'non inclusi',
  poolLeft: (left) =>
    `Dei giga condivisi restano ${left}. Per una sola linea, ripeti la domanda con il suo numero.`,

  noTopUps: (number) => `Non vedo ricariche sul ${number}.`,
  lastTopUp: (number, amount, at) =>
    `L’ultima ricarica sul ${number} è di ${amount} (${formatDate('it', at, 'date')}).`,
  topUpOutcomes: {
    succeeded: 'È andata a buon fine.',
    pending: 'È ancora in corso: non serve pagare di nuovo.',
    failed: 'Non è riuscita, quindi il credito non è cambiato.',
    declined: 'La banca l’ha rifiutata, senza alcun addebito.',
    insufficientFunds: 'La carta non aveva fondi sufficienti: nessun addebito.',
    cardExpired: 'La carta era scaduta: nessun addebito.',
    notApproved: 'Non è stata autorizzata con la banca: nessun addebito.',
    notCharged: 'Si è interrotta, senza alcun addebito.',
    creditRejected:
      'Non siamo riusciti ad accreditarla, quindi l’intero importo torna sulla carta.',
  },

  countryIncluded: (country, dataLeft) =>
    `${country}: la tua offerta vale come in Italia${dataLeft ? `, con ${dataLeft} ancora da usare` : ''}. Prezzi oltre l’offerta:`,
  countryNotIncluded: (country) => `${country}: Paese non incluso nella tua offerta. Prezzi:`,
  prices: {
    callOutCents: 'Chiamate effettuate, al minuto',
    callInCents: 'Chiamate ricevute, al minuto',
    smsCents: 'Ogni SMS',
    dataGbCents: 'Ogni GB di dati',
  },
  partners: (names) => `Operatori partner: ${names}`,

  nothingUnpaid: 'Non ci sono fatture da pagare.',
  unpaid: (count, amount) =>
    `${count === 1 ? 'C’è 1 fattura' : `Ci sono ${count} fatture`} da pagare, per ${amount}.`,
  overdue: (count) => (count > 1 ? `${count} sono scadute.` : `${count || 'Nessuna'} è scaduta.`),

  noRequests: 'La tua azienda non ha richieste di linea fissa.',
  moreRequests: 'Ci sono altre richieste aperte.',
  visit: (on) => `la visita del tecnico è fissata per ${day(on)}.`,
  requestSteps: {
    received: 'abbiamo ricevuto la richiesta; il prossimo passo è la verifica tecnica.',
    check: 'la verifica tecnica è in corso.',
    scheduled: 'l’attivazione è programmata.',
    activated: 'la linea è attiva.',
    cancelled: 'la richiesta è stata annullata.',
  },
};
