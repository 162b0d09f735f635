export const lineErrors = {
  lineNotActive: {
    status: 403,
    en: 'This can be done only on an active line.',
    it: 'Si può fare solo su una linea attiva.',
  },
  simNotEligible: {
    status: 403,
    en: 'This can be done only on a prepaid business SIM.',
    it: 'Si può fare solo su una SIM ricaricabile business.',
  },
};
