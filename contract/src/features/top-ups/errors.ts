export const topUpErrors = {
  idempotencyKeyReused: {
    status: 409,
    en: 'An earlier try has already made a different top-up. Nothing more was charged.',
    it: 'Un tentativo precedente ha già creato un’altra ricarica. Nessun nuovo addebito.',
  },
  tooManyUnpaidTopUps: {
    status: 429,
    en: 'Too many payments were declined or are still pending. Try again tomorrow, or top up in a store.',
    it: 'Troppi pagamenti rifiutati o ancora in corso. Riprova domani, oppure ricarica in negozio.',
  },
  callbackNotVerified: {
    status: 400,
    en: 'This notice could not be verified as coming from the payment gateway.',
    it: 'Non è stato possibile verificare che l’avviso provenga dal gestore dei pagamenti.',
  },
};
