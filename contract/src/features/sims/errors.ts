export const simErrors = {
  simLimitReached: {
    status: 409,
    en: 'You can link at most two additional SIMs.',
    it: 'Puoi collegare al massimo due SIM aggiuntive.',
  },
  simAlreadyLinked: {
    status: 409,
    en: 'This SIM is already part of your login.',
    it: 'Questa SIM fa già parte del tuo accesso.',
  },
  primarySimStays: {
    status: 409,
    en: 'Your own SIM cannot be unlinked.',
    it: 'La tua SIM principale non si può scollegare.',
  },
  simNotReported: {
    status: 409,
    en: 'The details of this SIM card have not reached us yet. Check again later.',
    it: 'I dati di questa SIM non ci sono ancora arrivati. Ricontrolla più tardi.',
  },
};
