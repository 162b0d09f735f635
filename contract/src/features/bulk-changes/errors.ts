export const bulkChangeErrors = {
  lastDayNotValid: {
    status: 422,
    en: 'The last day must be between today and a year from now.',
    it: 'L’ultimo giorno deve cadere tra oggi e un anno da oggi.',
  },
  noLineQualifies: {
    status: 409,
    en: 'None of these lines qualifies for this change.',
    it: 'Nessuna di queste linee può ricevere questa modifica.',
  },
  previewOutdated: {
    status: 409,
    en: 'The lines or the price have changed, so nothing was ordered. Check them and confirm again.',
    it: 'Le linee o il prezzo sono cambiati, quindi la richiesta non è partita. Controlla e conferma di nuovo.',
  },
  bulkChangeKeyReused: {
    status: 409,
    en: 'This request was already used for a different change. Start a new one.',
    it: 'Questa richiesta è già stata usata per un’altra modifica. Iniziane una nuova.',
  },
};
