export const savingErrors = {
  savingGone: {
    status: 409,
    en: 'This saving no longer applies: the line or its usage has changed.',
    it: 'Questo risparmio non è più valido: la linea o i suoi consumi sono cambiati.',
  },
};
