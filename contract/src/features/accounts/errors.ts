export const accountErrors = {
  wrongCredentials: { status: 401, en: 'Wrong credentials', it: 'Credenziali errate' },
  wrongCode: {
    status: 401,
    en: 'The code is wrong or has expired. Check it, or ask for a new one.',
    it: 'Il codice è errato o scaduto. Controllalo o chiedine uno nuovo.',
  },
  wrongPassword: {
    status: 403,
    en: 'This is not your password.',
    it: 'La password non è corretta.',
  },
  noPassword: {
    status: 409,
    en: 'Your login has no password yet. Set one first.',
    it: 'Il tuo accesso non ha ancora una password. Prima impostane una.',
  },
  numberNotRecognised: {
    status: 401,
    en: 'We could not recognise your SIM. Automatic login works only on our mobile network, with Wi-Fi off.',
    it: 'Non abbiamo riconosciuto la tua SIM. L’accesso automatico funziona solo sulla nostra rete mobile, con il Wi-Fi spento.',
  },
  confirmationRequired: {
    status: 403,
    en: 'Nothing was changed: we first need to confirm by SMS that it is you.',
    it: 'Non è cambiato nulla: prima dobbiamo confermare via SMS che sei tu.',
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
  notRegistered: {
    status: 409,
    en: 'This number has no login yet. Go back and register.',
    it: 'Questo numero non ha ancora un accesso. Torna indietro e registrati.',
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
