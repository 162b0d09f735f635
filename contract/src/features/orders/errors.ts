export const orderErrors = {
  otherOrderPending: {
    status: 409,
    en: 'An earlier request about this is still pending. Wait for its outcome.',
    it: 'Una richiesta precedente è ancora in lavorazione. Attendine l’esito.',
  },
};
