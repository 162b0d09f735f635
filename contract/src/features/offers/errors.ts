export const offerErrors = {
  lineNotMobile: {
    status: 403,
    en: 'This can be done only on a mobile line.',
    it: 'Si può fare solo su una linea mobile.',
  },
  offerNotAvailable: {
    status: 409,
    en: 'This line already has this offer, or cannot move to it.',
    it: 'La linea ha già questa offerta, oppure non può attivarla.',
  },
  optionNotAvailable: {
    status: 409,
    en: 'This option is not available.',
    it: 'Questa opzione non è disponibile.',
  },
  optionAlreadyActive: {
    status: 409,
    en: 'The line already has this option.',
    it: 'La linea ha già questa opzione.',
  },
  optionNotActive: {
    status: 409,
    en: 'The line does not have this option.',
    it: 'La linea non ha questa opzione.',
  },
  feeChanged: {
    status: 409,
    en: 'The price has changed, so nothing was ordered. Check it and confirm again.',
    it: 'Il prezzo è cambiato, quindi la richiesta non è partita. Controllalo e conferma di nuovo.',
  },
};
