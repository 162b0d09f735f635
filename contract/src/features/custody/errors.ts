export const custodyErrors = {
  lineChangedHands: {
    status: 409,
    en: 'This line has changed hands in the meantime. Check who has it now.',
    it: 'Nel frattempo questa linea è passata di mano. Controlla chi la usa ora.',
  },
  lineHasHolder: {
    status: 409,
    en: 'Someone already signs in with this line. End their access first.',
    it: 'Qualcuno accede già con questa linea. Prima revoca il suo accesso.',
  },
  notTheHolder: {
    status: 403,
    en: 'Only the line’s holder or a manager can block this SIM.',
    it: 'Solo l’assegnatario della linea o un referente può bloccare questa SIM.',
  },
  simNotBlocked: {
    status: 409,
    en: 'This SIM is not blocked.',
    it: 'Questa SIM non è bloccata.',
  },
  blockStands: {
    status: 409,
    en: 'This block cannot be withdrawn. Once it is confirmed, a manager can unblock the SIM.',
    it: 'Questo blocco non si può ritirare. Una volta confermato, un referente può sbloccare la SIM.',
  },
};
