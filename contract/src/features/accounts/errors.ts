export const accountErrors = {
  wrongCredentials: { status: 401, en: 'Wrong credentials', it: 'Credenziali errate' },
  wrongCode: {
    status: 401,
    en: 'The code is wrong or has expired. Check it, or ask for a new one.',
    it: 'Il codice è errato o scaduto. Controllalo o chiedine uno nuovo.',
  },
  notMobileNumber: {
    status: 400,
    en: 'Enter an Italian mobile number.',
    it: 'Inserisci un numero di cellulare italiano.',
  },
  weakPassword: {
    status: 400,
    en: 'Use at least 8 characters, with at least one number.',
    it: 'Usa almeno 8 caratteri, con almeno un numero.',
  },
  commonPassword: {
    status: 400,
    en: 'This password is too common. Choose another.',
    it: 'Questa password è troppo comune. Scegline un’altra.',
  },
  consentRequired: {
    status: 400,
    en: 'We need your consent to create your login.',
    it: 'Per creare il tuo accesso serve il tuo consenso.',
  },
  alreadyRegistered: {
    status: 409,
    en: 'This number is already registered. Go back and sign in.',
    it: 'Questo numero è già registrato. Torna indietro e accedi.',
  },
  emailTaken: {
    status: 409,
    en: 'This e-mail address already has a login.',
    it: 'Questo indirizzo e-mail ha già un accesso.',
  },
  unknownCompany: {
    status: 404,
    en: 'No customer has this VAT number.',
    it: 'Nessun cliente ha questa partita IVA.',
  },
  ambiguousCompany: {
    status: 409,
    en: 'Several accounts have this VAT number: give the billing account too.',
    it: 'Più conti hanno questa partita IVA: indica anche il conto di fatturazione.',
  },
};
